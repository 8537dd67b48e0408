import { useLocale } from '../../../hooks/useLocale.js';
import { Badge } from '../../common/Badge.js';
import { Section } from '../../common/Section.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { LongList } from '../LongList.js';

/** A doubtful cell of people as it was written, and each person who was read from it. */
function Reading({ written, reading }) {
  const { t } = useLocale();
  return (
    <View className="mt-1 gap-1 rounded bg-sunken p-3">
      <Text size="xs" weight="bold" tone="soft">
        {t('staff.findings.written')}
      </Text>
      <Text selectable size="sm">
        {written}
      </Text>
      <Text size="xs" weight="bold" tone="soft" className="mt-1">
        {t('staff.findings.readAs')}
      </Text>
      {reading.map(({ name, affiliations, speaker, role }, index) => (
        <View key={index} className="flex-row flex-wrap items-center gap-x-2">
          <Text size="sm" weight="bold" className="min-w-0 shrink">
            {name}
          </Text>
          <Text size="sm" tone="soft" className="min-w-0 shrink">
            {affiliations.join(' / ')}
          </Text>
          {speaker || role ? <Badge tone="warning" label={role || t('staff.findings.speaker')} /> : null}
        </View>
      ))}
    </View>
  );
}

function Finding({ finding: { sheet, cell, row, column, message, params }, tone }) {
  const { t } = useLocale();
  const spot = cell || (row && t('staff.findings.row', { row }));
  return (
    <>
      {sheet || spot ? (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Badge tone={tone} label={[sheet, spot].filter(Boolean).join('  ')} />
          <Text size="sm" tone="muted" className="min-w-0 shrink">
            {column}
          </Text>
        </View>
      ) : null}
      <Text selectable>{message}</Text>
      {Array.isArray(params.reading) && <Reading {...params} />}
    </>
  );
}

/** A workbook's 'errors' or 'warnings', by `kind`, each at its sheet and cell. The server sends only the first of `count`. */
export function Findings({ kind, findings, count }) {
  const { t } = useLocale();
  if (findings.length === 0) return null;
  const isError = kind === 'errors';
  return (
    <Section title={t(`staff.findings.${kind}`, { number: count })}>
      <LongList items={findings} first={isError ? 20 : 3}>
        {(finding) => <Finding finding={finding} tone={isError ? 'danger' : 'warning'} />}
      </LongList>
      {count > findings.length && (
        <Text size="sm" tone="muted">
          {t('staff.findings.onlyFirst', { number: findings.length })}
        </Text>
      )}
    </Section>
  );
}
