import { StyleSheet, View } from 'react-native';

import type { InviteOutcome, InviteResult } from '@/api/generated';
import { goBack } from '@/components/nav/go-back';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { IconName } from '@/components/ui/icon';
import { RowList } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { ScreenFooter } from '@/components/ui/screen';
import { IconTile } from '@/components/ui/tile';
import { SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatCount } from '@/lib/text';

/** In display order: what the admin must correct comes first. */
const OUTCOMES: { outcome: InviteOutcome; label: string; icon: IconName; tone: Tone }[] = [
  { outcome: 'invalid_email', label: 'Not a valid address', icon: 'alert', tone: 'red' },
  { outcome: 'already_member', label: 'Already a user', icon: 'person', tone: 'grey' },
  { outcome: 'already_invited', label: 'Already invited', icon: 'mail', tone: 'grey' },
  { outcome: 'invited', label: 'Invite sent', icon: 'checkmark', tone: 'green' },
];

interface InviteResultsProps {
  results: readonly InviteResult[];
  onCorrect: (invalidEmails: string[]) => void;
}

export function InviteResults({ results, onCorrect }: InviteResultsProps) {
  const listEmails = (outcome: InviteOutcome) =>
    results.filter((result) => result.outcome === outcome).map((result) => result.email);
  const rows = OUTCOMES.flatMap(({ outcome, ...appearance }) =>
    listEmails(outcome).map((email, index) => ({
      id: `${outcome}/${index}`,
      email,
      ...appearance,
    })),
  );
  const invalidEmails = listEmails('invalid_email');

  return (
    <>
      <RowList
        data={rows}
        ListHeaderComponent={
          <ResultSummary sentCount={listEmails('invited').length} totalCount={results.length} />
        }
        renderItem={({ item }) => (
          <Row
            leading={<IconTile icon={item.icon} tone={item.tone} isRound />}
            title={item.email}
            subtitle={item.label}
            subtitleTone={item.tone}
          />
        )}
      />
      <ScreenFooter>
        <ButtonRow>
          {invalidEmails.length > 0 && (
            <Button
              label={`Fix ${formatCount(invalidEmails.length, 'address', 'addresses')}`}
              variant="neutral"
              onPress={() => onCorrect(invalidEmails)}
            />
          )}
          <Button label="Done" onPress={goBack} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

function ResultSummary({ sentCount, totalCount }: { sentCount: number; totalCount: number }) {
  const isComplete = sentCount === totalCount;
  const totalText = formatCount(totalCount, 'invite');
  const title = isComplete ? `${totalText} sent` : `${sentCount} of ${totalText} sent`;
  useAnnouncement(title);
  return (
    <View style={styles.summary}>
      <Banner
        tone={isComplete ? 'green' : 'blue'}
        icon={isComplete ? 'checkmark-circle' : 'information-circle'}
        title={title}
        message={sentCount > 0 ? 'The email tells them how to join.' : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.md },
});
