import {useTranslation} from 'react-i18next';
import {
  DUPLICATE_CHOICES,
  suggestedChoice,
  type DuplicateChoice,
} from '../../models/dive/duplicates';
import {conflictsBetween, type DiveDetails} from '../../models/dive/merge';
import {Pill, Row, Segmented, Stack, Text, useFormat} from '../generic';
import {useFieldText} from './useFieldText';

interface ChoiceProps {
  value: DuplicateChoice | undefined;
  onChange(choice: DuplicateChoice): void;
}

export function ChoiceSwitch(props: ChoiceProps & {label: string}) {
  const {t} = useTranslation();
  const options = DUPLICATE_CHOICES.map(value => ({
    value,
    label: t(`transfer.duplicate.${value}`),
  }));
  return <Segmented {...props} options={options} />;
}

function Columns({
  cells: [label, ...values],
  muted,
}: {
  cells: string[];
  muted?: boolean;
}) {
  return (
    <Row top>
      <Stack grow>
        <Text variant="label" color="accent">
          {label}
        </Text>
      </Stack>
      {values.map((value, i) => (
        <Stack key={i} grow>
          <Text
            variant="small"
            color={muted ? 'muted' : 'text'}
            numberOfLines={6}>
            {value}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** A dive that arrives twice: both values where they disagree, and the choice. */
export function DuplicateChooser(
  props: ChoiceProps & {kept: DiveDetails; incoming: DiveDetails},
) {
  const {kept, incoming, value, onChange} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const fieldText = useFieldText();
  const conflicts = conflictsBetween(kept, incoming);
  const date = format.dateTime(incoming.startAt);
  const outline = [
    incoming.siteNameFree ?? kept.siteNameFree,
    fieldText(incoming, 'maxDepthM'),
    fieldText(incoming, 'durationMin'),
  ];
  return (
    <Stack gap="sm">
      <Row wrap>
        <Text variant="strong">{date}</Text>
        {conflicts.length > 0 && (
          <Pill tone="warning" label={t('transfer.duplicate.conflicting')} />
        )}
      </Row>
      <Text variant="small" color="muted">
        {outline.filter(Boolean).join(' · ')}
      </Text>
      {conflicts.length > 0 && (
        <Columns
          muted
          cells={[
            '',
            t('transfer.duplicate.kept'),
            t('transfer.duplicate.incoming'),
          ]}
        />
      )}
      {conflicts.map(field => (
        <Columns
          key={field}
          cells={[
            t(`transfer.fields.${field}`),
            fieldText(kept, field),
            fieldText(incoming, field),
          ]}
        />
      ))}
      {suggestedChoice(kept, incoming) === 'keepBoth' && (
        <Text variant="small">{t('transfer.duplicate.apart')}</Text>
      )}
      <ChoiceSwitch
        label={t('transfer.duplicate.choice', {date})}
        value={value}
        onChange={onChange}
      />
      {value && (
        <Text variant="caption" color="muted">
          {t(`transfer.duplicate.explain.${value}`)}
        </Text>
      )}
    </Stack>
  );
}
