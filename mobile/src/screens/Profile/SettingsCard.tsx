import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { SWATCH_NAMES } from '@dustline/core/schemas/swatch';
import { GRADE_THRESHOLD_PCT, type Profile } from '@dustline/core/schemas/user';
import { tankRangeTextSchema } from '@dustline/core/text/tankRange';
import { distanceMeasure, formatDistance } from '@dustline/core/text/units';
import { CommunitySwitch } from '../../components/account/CommunitySwitch';
import { AppText } from '../../components/kit/AppText';
import { Chips } from '../../components/kit/Chips';
import { Card, Row } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { ask } from '../../components/kit/prompts';
import { Sheet } from '../../components/kit/Sheet';
import { Stepper } from '../../components/kit/Stepper';
import { SwatchPicker } from '../../components/kit/SwatchPicker';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { colors, radius, sizes } from '../../config/theme';
import { useRider, useSession, type Session } from '../../hooks/useSession';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

const VOICES = [
  { value: 'all', label: 'Everything' },
  { value: 'alerts', label: 'Alerts only' },
  { value: 'off', label: 'Off' },
] as const;

interface Setting<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const askForTankRange = (session: Session, { units, tankRangeKm }: Profile): Promise<boolean> =>
  ask(session, {
    title: 'Tank range',
    message: 'You are warned of any longer stretch without fuel. Leave it empty for no warning.',
    confirmLabel: 'Save',
    field: {
      label: `Range (${units})`,
      schema: z.string(),
      keyboardType: 'number-pad',
      initial: tankRangeKm ? distanceMeasure(tankRangeKm * 1000, units).value : '',
    },
    onConfirm: (text) =>
      session.profile.updateProfile({
        tankRangeKm: parseOrRefuse(tankRangeTextSchema(units), text),
      }),
  });

function GradeStepper({ value, onChange }: Setting<number>): ReactElement {
  return (
    <Row role="group" aria-label="Grade threshold">
      <AppText color="secondary" style={styles.fill}>
        Steep from
      </AppText>
      <Stepper
        less={{
          label: 'Lower the threshold',
          disabled: value <= GRADE_THRESHOLD_PCT.min,
          onPress: () => onChange(value - 1),
        }}
        more={{
          label: 'Raise the threshold',
          disabled: value >= GRADE_THRESHOLD_PCT.max,
          onPress: () => onChange(value + 1),
        }}
      >
        <AppText variant="section" centred aria-live="polite" style={styles.grade}>
          {value}%
        </AppText>
      </Stepper>
    </Row>
  );
}

const Divider = (): ReactElement => <View style={styles.divider} />;

export function SettingsCard(): ReactElement {
  const session = useSession();
  const rider = useRider();
  const [pickingColor, setPickingColor] = useState(false);
  const setting = <Field extends keyof Profile>(field: Field): Setting<Profile[Field]> => ({
    value: (rider as Profile)[field],
    onChange: (value) =>
      session.profile.updateProfile({ [field]: value }).catch(session.notices.showFailure),
  });
  const { units, tankRangeKm, defaultColor } = rider;
  return (
    <Card>
      <ListRow
        icon="speedometer"
        title="Units"
        detail={units === 'km' ? 'Heights in metres' : 'Heights in feet'}
      />
      <Chips label="Units" options={UNITS} {...setting('units')} />
      <Divider />
      <ListRow
        icon="color-palette"
        title="Default route colour"
        detail={SWATCH_NAMES[defaultColor]}
        trailing={<View style={[styles.swatch, { backgroundColor: defaultColor }]} />}
        onPress={() => setPickingColor(true)}
      />
      <Divider />
      <ListRow
        icon="fuel"
        title="Tank range"
        detail={tankRangeKm ? formatDistance(tankRangeKm * 1000, units) : 'Not set'}
        onPress={() => askForTankRange(session, rider)}
      />
      <Divider />
      <ListRow icon="volume-high" title="Voice" detail="What is spoken as you ride" />
      <Chips label="Voice" options={VOICES} {...setting('voice')} />
      <Divider />
      <SwitchRow
        icon="trending-up"
        title="Steep grades"
        detail="Warn before climbs and descents"
        {...setting('warnSteep')}
      />
      <GradeStepper {...setting('gradeThresholdPct')} />
      <Divider />
      <SwitchRow
        icon="swap-vertical"
        title="Oncoming riders"
        detail="Warn of riders who share their position"
        {...setting('warnOncoming')}
      />
      <Divider />
      <SwitchRow
        icon="git-branch"
        title="Off route"
        detail="Warn when you leave the line"
        {...setting('warnOffRoute')}
      />
      <Divider />
      <CommunitySwitch bare icon="people" {...setting('communityVisible')} />
      {pickingColor && (
        <Sheet title="Default route colour" onClose={() => setPickingColor(false)}>
          <SwatchPicker {...setting('defaultColor')} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grade: { minWidth: sizes.tile },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  swatch: { width: sizes.avatar, height: sizes.avatar, borderRadius: radius.round },
});
