import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { FinderTop } from '@/components/poses/FinderTop';
import { PoseSummary } from '@/components/poses/PoseSummary';

export const typeQuery = (text) => fireEvent.changeText(screen.getByTestId('pose-search'), text);

export const rowsOnScreen = () =>
  within(screen.UNSAFE_getByType(FinderTop))
    .UNSAFE_queryAllByType(PoseSummary)
    .map(({ props }) => props.pose);

/** All that the list holds under the first screenful, drawn or not. */
export const rowsBelow = () => screen.UNSAFE_getAllByType(FlatList)[0].props.data;
