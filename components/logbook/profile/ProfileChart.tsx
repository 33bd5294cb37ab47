import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Tappable} from '../../generic';
import {Markers} from './Markers';
import {ProfilePlot} from './ProfilePlot';
import {ProfileViewer, type ProfileProps} from './ProfileViewer';

export const CHART_HEIGHT = 220;

/** A dive's profile, which a tap opens on the whole screen. */
export function ProfileChart(props: ProfileProps) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.chart}>
      <ProfilePlot samples={props.samples}>
        {geometry => (
          <>
            <Tappable
              aria-label={t('logbook.profile.open')}
              style={styles.open}
              onPress={() => setOpen(true)}>
              <Icon name="expand" size={16} color="muted" />
            </Tappable>
            <Markers {...props} geometry={geometry} />
          </>
        )}
      </ProfilePlot>
      {open && <ProfileViewer {...props} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
  open: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 14,
    paddingBottom: 24,
  },
});
