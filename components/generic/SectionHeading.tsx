import type {ReactNode} from 'react';
import {themedStyles} from '../../stylesheets';
import {Row} from './Stack';
import {Text} from './Text';

interface Props {
  title: string;
  action?: ReactNode;
  /** Lines up with list rows, on a page that has no margin of its own. */
  inset?: boolean;
}

export function SectionHeading({title, action, inset}: Props) {
  const styles = useStyles();
  return (
    <Row style={inset && styles.inset}>
      <Text role="heading" variant="title" color="accent" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const useStyles = themedStyles(({space}) => ({
  title: {flex: 1},
  inset: {
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
}));
