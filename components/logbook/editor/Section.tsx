import {useFormikContext} from 'formik';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../../assets/icons';
import type {DiveFormValues} from '../../../models/diveForm/values';
import {hairline, themedStyles} from '../../../stylesheets';
import {Icon, Stack, Tappable, Text} from '../../generic';

export const useDiveForm = () => useFormikContext<DiveFormValues>();

interface Props {
  title: string;
  icon: IconName;
  /** The section opens by itself when one of these has an error. */
  fields: (keyof DiveFormValues)[];
  /** What the section holds, shown while it is closed. */
  summary?: (string | false | undefined)[];
  startsOpen?: boolean;
  children: ReactNode;
}

/** A part of the editor that an ordinary dive can leave closed. */
export function Section({
  title,
  icon,
  fields,
  summary = [],
  startsOpen = false,
  children,
}: Props) {
  const styles = useStyles();
  const {errors, submitCount} = useDiveForm();
  const [open, setOpen] = useState(startsOpen);
  if (!open && submitCount > 0 && fields.some(field => errors[field])) {
    setOpen(true);
  }
  const held = summary.filter(Boolean).join(' · ');
  return (
    <View style={styles.section}>
      <Tappable
        aria-label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.heading}>
        <Icon name={icon} />
        <View style={styles.titles}>
          <Text variant="strong">{title}</Text>
          {!open && held !== '' && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {held}
            </Text>
          )}
        </View>
        <Icon name={open ? 'up' : 'down'} size={16} color="muted" />
      </Tappable>
      {open && (
        <Stack gap="lg" style={styles.content}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, space}) => ({
  section: {borderTopWidth: hairline, borderColor: colors.divider},
  heading: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  titles: {flex: 1},
  content: {paddingHorizontal: space.lg, paddingBottom: space.xl},
}));
