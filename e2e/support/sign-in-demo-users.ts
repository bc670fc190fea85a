import { requestToken } from './member';

/** Runs once for all workers: a new sign-in code replaces the one that another worker awaits. */
export default async function signInDemoUsers(): Promise<void> {
  process.env.DEMO_ADMIN_TOKEN = (await requestToken('dana@northside.example')).token;
  process.env.DEMO_EMPLOYEE_TOKEN = (await requestToken('luis@northside.example')).token;
}
