import {StyleSheet, View} from 'react-native';
import type {DiveCard} from '../../../models/api/dives';
import {themedStyles} from '../../../stylesheets';
import {Icon, Row, Tappable, Text, useFormat} from '../../generic';
import {DiveRow} from '../../logbook/list/DiveRow';
import {Outline} from '../../logbook/profile/Outline';
import {useAppNavigation} from '../../navigation';
import {CommentCount} from './CommentMark';
import {useTranslation} from 'react-i18next';

/** Another diver's dive in a list. */
export function DiveCardRow({
  card,
  hideOwner,
}: {
  card: DiveCard;
  hideOwner?: boolean;
}) {
  const navigation = useAppNavigation();
  return (
    <DiveRow
      dive={card}
      onPress={() => navigation.push('SharedDive', {id: card.id})}>
      {!hideOwner && (
        <Text
          variant="label"
          color="accent"
          numberOfLines={1}
          style={fixed.shrink}>
          {card.owner.displayName}
        </Text>
      )}
      <CommentCount count={card.commentCount} />
    </DiveRow>
  );
}

/** A dive inside a message or a post. */
export function DiveCardView({card}: {card: DiveCard}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Tappable
      style={styles.card}
      onPress={() => navigation.push('SharedDive', {id: card.id})}>
      {card.profile && (
        <Outline outline={card.profile.outline} width="100%" height={56} />
      )}
      <View style={styles.text}>
        <Row gap="xs">
          <Icon name="logbook" size={18} />
          <Text variant="strong" numberOfLines={1} style={fixed.shrink}>
            {card.siteNameFree ?? t('logbook.unnamedSite')}
          </Text>
        </Row>
        <Text variant="small">{`${format.depth(card.maxDepthM)} · ${format.minutes(card.durationMin * 60)}`}</Text>
        <Row wrap style={fixed.tight}>
          <Text variant="small" color="muted" style={fixed.shrink}>
            {`${card.owner.displayName} · ${format.date(card.startAt)}`}
          </Text>
          <CommentCount count={card.commentCount} />
        </Row>
      </View>
    </Tappable>
  );
}

const fixed = StyleSheet.create({shrink: {flexShrink: 1}, tight: {rowGap: 0}});

const useStyles = themedStyles(({colors, space, radius}) => ({
  card: {
    minWidth: 200,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  text: {padding: space.sm, gap: 2},
}));
