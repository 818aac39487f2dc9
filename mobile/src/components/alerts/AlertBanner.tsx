import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '../../config/theme';
import { useFeature, useSession } from '../../hooks/useSession';
import { mostUrgent, type AlertKind } from '../../stores/alertStore';
import { AppText } from '../kit/AppText';
import { Icon, type IconName } from '../kit/Icon';
import { Column, Row } from '../kit/Layout';
import { SignSymbol } from './SignSymbol';

const LOOKS: Record<AlertKind, { ground: ColorName; icon?: IconName }> = {
  sos: { ground: 'sos', icon: 'alert-circle' },
  oncoming: { ground: 'warning', icon: 'swap-vertical' },
  'off-route': { ground: 'warning' },
  turn: { ground: 'ink' },
  caution: { ground: 'warning' },
  grade: { ground: 'warning' },
  fuel: { ground: 'warning' },
  guidance: { ground: 'ink', icon: 'navigate' },
  gps: { ground: 'ink', icon: 'locate' },
  message: { ground: 'ink', icon: 'chatbubble-ellipses' },
  surface: { ground: 'ink' },
  progress: { ground: 'ink', icon: 'checkmark-circle' },
  recording: { ground: 'warning' },
};

const DETAIL_LINES = { atAGlance: 2, inPlaceOfNotice: 5 };

interface AlertBannerProps {
  except?: readonly AlertKind[];
  /** Lies over its parent, in two lines. */
  fills?: boolean;
}

/** The most urgent alert, if there is one. */
export function AlertBanner({ except, fills }: AlertBannerProps): ReactElement | null {
  const alert = useFeature('alerts', (alerts) => mostUrgent(alerts, except));
  const { notices } = useSession();
  const replacing = useIsFocused() && !fills && alert;
  useEffect(() => {
    const { latest } = notices.store.getState();
    if (replacing && latest && latest.text === replacing.notice) notices.hideNotice();
  }, [replacing, notices]);
  if (!alert) return null;
  const { ground, icon = 'warning' } = LOOKS[alert.kind];
  const color = ground === 'warning' ? 'ink' : 'text';
  return (
    <Row
      role="alert"
      gap="sm"
      style={[styles.banner, fills && StyleSheet.absoluteFill, { backgroundColor: colors[ground] }]}
    >
      {alert.sign ? (
        <SignSymbol sign={alert.sign} size={sizes.avatar} color={color} />
      ) : (
        <Icon name={icon} size={sizes.avatar} color={color} />
      )}
      <Column grow gap="hair">
        <AppText variant="section" color={color} numberOfLines={fills ? 1 : undefined}>
          {alert.title}
        </AppText>
        {alert.detail ? (
          <AppText
            variant="row"
            color={color}
            numberOfLines={fills ? 1 : DETAIL_LINES[alert.notice ? 'inPlaceOfNotice' : 'atAGlance']}
          >
            {alert.detail}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.ink,
    minHeight: sizes.control,
    padding: space.sm,
  },
});
