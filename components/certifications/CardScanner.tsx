import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {readCardText, type CardReading} from '../../models/certification/scan';
import {localDay} from '../../models/time';
import {reportFault} from '../../platform/crashReports';
import {recognizeText} from '../../platform/textRecognition';
import {Viewfinder} from '../../platform/Viewfinder';
import type {ViewfinderHandle} from '../../platform/viewfinderProps';
import {themedStyles} from '../../stylesheets';
import {Button, Screen, Text, attempt} from '../generic';
import {pickCardPhoto} from './CardPhoto';

export interface Scan extends Partial<CardReading> {
  outcome: 'read' | 'unread' | 'noCamera';
  photoUri?: string;
}

/** Never fails: a photo that cannot be read is still the card's photo. */
export async function scanPhoto(photoUri: string): Promise<Scan> {
  const text = await recognizeText(photoUri).catch(reportFault);
  const reading = readCardText(text ?? '', localDay(new Date()));
  const outcome = reading.agency || reading.level ? 'read' : 'unread';
  return {...reading, outcome, photoUri};
}

export function CardScanner({onDone}: {onDone(scan: Scan): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const camera = useRef<ViewfinderHandle>(null);
  const [ready, setReady] = useState(false);
  const [busy, setBusy] = useState(false);

  const scanFrom = (source: () => Promise<string | undefined> | undefined) =>
    attempt(async () => {
      const photoUri = await source();
      if (photoUri) {
        setBusy(true);
        onDone(await scanPhoto(photoUri));
      }
    });

  return (
    <Screen closes padded title={t('certifications.scan.title')}>
      <View style={styles.picture}>
        <Viewfinder
          ref={camera}
          onReady={() => setReady(true)}
          onUnavailable={() => onDone({outcome: 'noCamera'})}
        />
      </View>
      <Text variant="small" color="muted" center>
        {t('certifications.scan.hint')}
      </Text>
      <Button
        icon="camera"
        label={t(`certifications.scan.${busy ? 'reading' : 'capture'}`)}
        disabled={!ready}
        busy={busy}
        onPress={() => scanFrom(() => camera.current?.capture())}
      />
      <Button
        kind="secondary"
        icon="photo"
        label={t('certifications.photo.choose')}
        disabled={busy}
        onPress={() => scanFrom(pickCardPhoto)}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({colors, radius}) => ({
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.media,
  },
}));
