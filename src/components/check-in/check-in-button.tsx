import { Button } from '@/components/ui/button';

interface CheckInButtonProps {
  hasNextStep: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function CheckInButton({ hasNextStep, ...props }: CheckInButtonProps) {
  if (hasNextStep) return <Button label="Next: report problem" icon="flag" {...props} />;
  return <Button label="Save check-in" icon="arrow-down-circle" {...props} />;
}
