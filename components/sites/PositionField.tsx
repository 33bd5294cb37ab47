import {useFormikContext} from 'formik';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {typedNumber} from '../../models/decimal';
import {
  latitudeSchema,
  longitudeSchema,
  regionAround,
  type Position,
} from '../../models/geo';
import {canShowMap} from '../../platform/map';
import {Button, Row, Stack} from '../generic';
import {Field, NumberField} from '../generic/form';
import {MapFrame} from './MapFrame';
import {useWhereabouts} from './useWhereabouts';

const CLOSE_SPAN = 0.2;

export const typedPositionSchema = z.object({
  lat: typedNumber(latitudeSchema),
  lng: typedNumber(longitudeSchema),
});

interface Props {
  label: string;
  /** After the pin was placed or its coordinates were typed. */
  onPlaced?(position: Position): void;
}

/** A pin for a form's `lat` and `lng`: tapped on the map, typed or located. */
export function PositionField({label, onPlaced}: Props) {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext<{lat: string; lng: string}>();
  const {region, locate} = useWhereabouts();
  const {lat, lng} = values;
  const pin = useMemo(
    () => typedPositionSchema.safeParse({lat, lng}).data,
    [lat, lng],
  );
  const markers = useMemo(
    () => (pin ? [{...pin, key: 'pin', label}] : []),
    [pin, label],
  );
  const [focus = region, setFocus] = useState(
    pin && regionAround(pin, CLOSE_SPAN),
  );

  const place = (position: Position) => {
    void setValues(now => ({
      ...now,
      lat: position.lat.toFixed(5),
      lng: position.lng.toFixed(5),
    }));
    onPlaced?.(position);
  };
  const placeHere = async () => {
    const here = await locate();
    if (here) {
      place(here);
      setFocus(regionAround(here, CLOSE_SPAN));
    }
  };
  const showTyped = () => {
    if (pin) {
      setFocus(regionAround(pin, CLOSE_SPAN));
      onPlaced?.(pin);
    }
  };

  return (
    <Stack gap="sm">
      {focus && canShowMap() && (
        <Field label={label} hint={t('sites.add.pinHint')}>
          <MapFrame
            height={230}
            label={label}
            focus={focus}
            markers={markers}
            onPress={place}
          />
        </Field>
      )}
      <Row top>
        <NumberField
          grow
          signed
          name="lat"
          label={t('sites.fields.lat')}
          onBlur={showTyped}
        />
        <NumberField
          grow
          signed
          name="lng"
          label={t('sites.fields.lng')}
          onBlur={showTyped}
        />
      </Row>
      <Button
        kind="secondary"
        icon="locate"
        label={t('sites.add.useMyPosition')}
        onPress={placeHere}
      />
    </Stack>
  );
}
