import { formatTonnes, type Calculation } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatIntermediateTonnes } from '../../utils/formatSurvey';
import { AppText } from '../ui/AppText';

interface CargoFigureProps {
  calculation: Calculation;
}

/** The figure that people sign: the cargo, or a light survey's displacement. */
export function CargoFigure({
  calculation: { cargoTonnes, current },
}: CargoFigureProps): ReactElement {
  return (
    <View>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {cargoTonnes === null
          ? formatIntermediateTonnes(current.displacementTonnes)
          : formatTonnes(cargoTonnes)}
      </AppText>
      {cargoTonnes === null && <AppText color="muted">Displacement of the empty barge</AppText>}
    </View>
  );
}
