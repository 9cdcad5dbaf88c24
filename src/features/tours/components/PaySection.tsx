import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { RateFields } from '../../../shared/components/form/RateFields';
import { Section } from '../../../shared/components/layout/Section';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { describePayFormula } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useLivePay, type TourSectionProps } from '../hooks/useTourEditor';

export function PaySection({ editor }: TourSectionProps) {
  const { ink } = useColors().tones.success;
  const styles = useStyles();
  const format = useFormatter();
  const pay = useLivePay(editor);
  const { form } = editor;
  return (
    <Section label="Pay">
      <RateFields
        control={form.control}
        typeName="payType"
        rateName="payRate"
        onEdit={() => form.setValue('followsOperatorPay', false)}
      />
      <View testID="live-pay" accessible aria-live="polite" style={styles.result}>
        <AppText variant="figureLarge" color={ink}>
          {pay ? format.formatAmount(pay.payAmount) : '–'}
        </AppText>
        <AppText isCentered color={ink}>
          {pay ? describePayFormula(format, pay) : 'Check the rate, participants and duration.'}
        </AppText>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  result: { alignItems: 'center', padding: spacing.md, backgroundColor: colors.tones.success.tint },
}));
