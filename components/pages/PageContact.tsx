import {Linking} from 'react-native';
import type {Page} from '../../models/api/pages';
import {positionOf} from '../../models/geo';
import {ListRow, Stack, attempt} from '../generic';
import {PinPreview} from '../sites/MapFrame';

export function PageContact({page}: {page: Page}) {
  const {phone, email, website, address} = page;
  const position = positionOf(page);
  const open = (url: string) => () => attempt(() => Linking.openURL(url));
  return (
    <>
      {!!phone && (
        <ListRow
          icon="phone"
          title={phone}
          onPress={open(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
        />
      )}
      {!!email && (
        <ListRow icon="mail" title={email} onPress={open(`mailto:${email}`)} />
      )}
      {!!website && (
        <ListRow
          icon="link"
          title={website.replace(/^https?:\/\//i, '')}
          onPress={open(website)}
        />
      )}
      {!!address && <ListRow icon="pin" title={address} />}
      {position && (
        <Stack padded>
          <PinPreview {...position} label={page.name} />
        </Stack>
      )}
    </>
  );
}
