import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { SectionBlock } from '../../../shared/components/layout/Section';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { Tappable } from '../../../shared/components/Tappable';
import { useAppNavigation } from '../../../shared/navigation/routes';

interface OperatorRowProps {
  operatorId: string;
  name: string;
  figure?: string;
  children: ReactNode;
}

/** An operator's figures. Pressing them lists the operator's unpaid tours. */
export function OperatorRow({ operatorId, name, figure, children }: OperatorRowProps) {
  const navigation = useAppNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('UnpaidTours', { operatorId })}>
      <SectionBlock>
        <View style={styles.heading}>
          <View style={styles.texts}>
            <WrapRow isSpread>
              <AppText variant="cardTitle">{name}</AppText>
              {figure !== undefined && <AppText variant="figureSmall">{figure}</AppText>}
            </WrapRow>
          </View>
          <AppIcon name="chevron-right" />
        </View>
        {children}
      </SectionBlock>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
