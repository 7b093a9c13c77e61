import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

export interface PayrollIssueRow {
  key: string;
  title: string;
  detail: string;
  /** Opens the fix. Absent if the user's role may not make it. */
  onPress?(): void;
}

interface PayrollIssueSectionProps<Issue> {
  title: string;
  explanation: string;
  issues: Issue[];
  describeIssue(issue: Issue): PayrollIssueRow;
  /** An action for all the issues. */
  children?: ReactNode;
}

export function PayrollIssueSection<Issue>({
  title,
  explanation,
  issues,
  describeIssue,
  children,
}: PayrollIssueSectionProps<Issue>) {
  const { t } = useTranslation('timesheets');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (issues.length === 0) {
    return null;
  }
  return (
    <Section title={`${title} (${issues.length})`}>
      <Card>
        <Typography variant="caption">{explanation}</Typography>
        {issues
          .slice(0, rowCount)
          .map(describeIssue)
          .map(({ key, onPress, ...row }) =>
            onPress ? (
              <ListRow key={key} {...row} onPress={onPress} />
            ) : (
              <InfoRow key={key} label={row.detail} value={row.title} />
            ),
          )}
        {issues.length > rowCount && (
          <Button
            variant="link"
            label={t('payroll.showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
        {children}
      </Card>
    </Section>
  );
}
