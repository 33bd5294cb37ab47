import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {themedStyles} from '../../stylesheets';
import {Button} from './Button';
import type {Question} from './overlays';
import {Stack} from './Stack';
import {Text} from './Text';

export function Dialog(props: Question & {answer(confirmed: boolean): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      onRequestClose={() => props.answer(false)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <View role="alertdialog" aria-label={props.title} style={styles.dialog}>
          <Text role="heading" variant="title">
            {props.title}
          </Text>
          {!!props.message && <Text color="muted">{props.message}</Text>}
          <Stack gap="sm" style={styles.buttons}>
            <Button
              kind={props.danger ? 'danger' : 'primary'}
              label={props.confirmLabel}
              onPress={() => props.answer(true)}
            />
            <Button
              kind="plain"
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={() => props.answer(false)}
            />
          </Stack>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({colors, space, radius}) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.sm,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius,
    backgroundColor: colors.raised,
  },
  buttons: {marginTop: space.md},
}));
