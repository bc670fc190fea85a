import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SegmentedControl } from '@/components/forms/segmented-control';
import { Header } from '@/components/nav/header';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { CONTENT_COLUMN, FIXED_COLORS, SIZE, SPACING } from '@/constants/theme';
import { ServicesProvider } from '@/context/services';
import type { StoredSession } from '@/db/session-repository';
import type { Services } from '@/device/services';

import type { Backend } from '../backend';

import { FakeApiSwitches } from './fake-api-switches';
import { LabelList } from './label-list';
import { LastMail } from './last-mail';
import { LoginList } from './login-list';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: 0, networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

const SECTIONS = [
  { value: 'logins', label: 'Logins' },
  { value: 'labels', label: 'Labels' },
  { value: 'mail', label: 'Last mail' },
] as const;

interface DevPanelProps {
  backend: Backend;
  services: Services;
  onSignIn: (session: StoredSession) => void;
}

export function DevPanel({ backend, services, onSignIn }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('logins');
  const closePanel = () => setIsOpen(false);

  function finishSignIn(session: StoredSession): void {
    closePanel();
    onSignIn(session);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="code-slash" size={11} color="white" />
      </Pressable>
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <ServicesProvider services={services}>
        <QueryClientProvider client={queryClient}>
          <Screen>
            <Header
              title="Dev panel"
              action={<IconButton icon="close" label="Close dev panel" onPress={closePanel} />}
            />
            <ScrollView contentContainerStyle={styles.content}>
              {backend.fakeApi && <FakeApiSwitches fakeApi={backend.fakeApi} />}
              <SegmentedControl
                label="Section"
                options={SECTIONS}
                value={section}
                onChange={setSection}
              />
              {section === 'logins' && <LoginList backend={backend} onSignIn={finishSignIn} />}
              {section === 'labels' && <LabelList onScan={closePanel} />}
              {section === 'mail' && <LastMail backend={backend} />}
            </ScrollView>
          </Screen>
        </QueryClientProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' side margin, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '35%',
    right: 0,
    width: SPACING.lg - 1,
    height: SIZE.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
    backgroundColor: FIXED_COLORS.scrim,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xxxl },
});
