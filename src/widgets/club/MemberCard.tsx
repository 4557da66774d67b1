import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {BrandMark, Wordmark} from '../../shared/ui/BrandMark';
import {Glows} from '../auth/Glows';

type MemberCardProps = {title: string; caption: string; badge?: string};

/** The same card names a member or invites someone who is not one yet. */
export const MemberCard = ({title, caption, badge}: MemberCardProps): ReactNode => {
  const styles = useStyles();
  return (
    <View testID="member-card" style={styles.card}>
      <Glows />
      <View style={styles.watermark}>
        <BrandMark size={230} />
      </View>
      <View style={styles.top}>
        <Wordmark />
        {badge ? <Badge tone="solidClub" label={badge} /> : null}
      </View>
      <View style={styles.words}>
        <AppText variant="title" color="onFill">
          {title}
        </AppText>
        <AppText color="onFill">{caption}</AppText>
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {
    minHeight: 196,
    justifyContent: 'space-between',
    gap: space.xl,
    marginBottom: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.night,
    boxShadow: `0 8px 20px ${colors.heroPanel}`,
    overflow: 'hidden',
  },
  watermark: {position: 'absolute', right: -36, bottom: -48, opacity: 0.12},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  words: {gap: 2},
}));
