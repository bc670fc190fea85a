import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { PegboardBackground } from '@/components/ui/pegboard-background';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { IconTile, Tile } from '@/components/ui/tile';
import { SPACING } from '@/constants/theme';
import { useInvites } from '@/hooks/use-invites';
import { usePreference } from '@/hooks/use-preference';
import { useUsers } from '@/hooks/use-users';
import type { ToolCounts } from '@/lib/tool-state';

interface StepLink {
  label: string;
  href: Href;
}

interface Step {
  id: 'tools' | 'labels' | 'team';
  title: string;
  description: string;
  link: StepLink;
  alternativeLink?: StepLink;
}

const STEPS: Step[] = [
  {
    id: 'tools',
    title: 'Add your tools',
    description: 'One by one, or from a file',
    link: { label: 'Add a tool', href: '/admin/tools/new' },
    alternativeLink: { label: 'Import', href: '/admin/import' },
  },
  {
    id: 'labels',
    title: 'Bind labels',
    description: 'Print or scan QR labels',
    link: { label: 'Print labels', href: '/admin/labels' },
    alternativeLink: { label: 'Scan labels', href: '/admin/bind-labels' },
  },
  {
    id: 'team',
    title: 'Invite your team',
    description: 'They sign in by email',
    link: { label: 'Invite people', href: '/admin/users/invite' },
  },
];

/** The set-up checklist of a new organisation. Renders nothing once it is complete or hidden. */
export function FirstSteps({ counts }: { counts: ToolCounts }) {
  const { data: users } = useUsers();
  const { data: invites } = useInvites();
  const [visibility, saveVisibility] = usePreference('first-steps');
  // `team` is undefined until it has loaded, so that the card does not flash for a finished set-up.
  const isDoneById = {
    tools: counts.active > 0,
    labels: counts.active > counts.unlabelled,
    team: users && invites && users.length + invites.length > 1,
  };
  const nextStep = STEPS.find(({ id }) => isDoneById[id] === false);
  if (!nextStep || visibility === undefined || visibility === 'hidden') return null;

  const doneCount = STEPS.filter(({ id }) => isDoneById[id]).length;
  return (
    <Card isPadded={false}>
      <ProgressBanner doneCount={doneCount} onHide={() => saveVisibility('hidden')} />
      {STEPS.map((step, index) => (
        <View key={step.id}>
          {index > 0 && <Divider />}
          {isDoneById[step.id] ? (
            <Row
              leading={<IconTile icon="checkmark" tone="green" isRound />}
              title={step.title}
              subtitle="Done"
            />
          ) : (
            <PendingStep step={step} number={index + 1} isNext={step === nextStep} />
          )}
        </View>
      ))}
    </Card>
  );
}

function ProgressBanner({ doneCount, onHide }: { doneCount: number; onHide: () => void }) {
  return (
    <View style={styles.banner}>
      <PegboardBackground />
      <View style={styles.bannerTexts}>
        <Text role="heading" variant="title" color="white">
          Get set up
        </Text>
        <Text color="white">
          {doneCount === 0 ? 'Three quick steps' : `${doneCount} of ${STEPS.length} steps done`}
        </Text>
      </View>
      <IconButton icon="close" label="Hide these steps" variant="onBrand" onPress={onHide} />
    </View>
  );
}

function PendingStep({ step, number, isNext }: { step: Step; number: number; isNext: boolean }) {
  const { title, description, link, alternativeLink } = step;
  const tone = isNext ? 'blue' : 'grey';
  const openLink = () => router.navigate(link.href);
  return (
    <>
      <Row
        leading={
          <Tile tone={tone} isRound>
            <Text variant="heading" color={tone} allowFontScaling={false}>
              {number}
            </Text>
          </Tile>
        }
        title={title}
        subtitle={description}
        onPress={isNext ? undefined : openLink}
      />
      {isNext && (
        <View style={styles.buttons}>
          <ButtonRow>
            {alternativeLink && (
              <Button
                label={alternativeLink.label}
                variant="tinted"
                size="regular"
                onPress={() => router.navigate(alternativeLink.href)}
              />
            )}
            <Button label={link.label} size="regular" onPress={openLink} />
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  bannerTexts: { flex: 1, padding: SPACING.lg },
  buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
