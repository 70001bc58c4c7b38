import type { Calculation } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatMainFigure } from '../../utils/formatSurvey';
import { AppText } from '../ui/AppText';

interface CargoFigureProps {
  calculation: Calculation;
}

export function CargoFigure({ calculation }: CargoFigureProps): ReactElement {
  return (
    <View>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {formatMainFigure(calculation)}
      </AppText>
      {calculation.cargoTonnes === null && (
        <AppText color="muted">Displacement of the empty barge</AppText>
      )}
    </View>
  );
}
