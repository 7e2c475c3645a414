import { render, screen } from '@testing-library/react-native';
import { SymbolView } from 'expo-symbols';
import { Dimensions, Platform } from 'react-native';
import { Icon } from '@/ui/Icon';

it('keeps its drawn size under large text', () => {
  const fontScale = 2;
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Icon name="bell" size={24} />);
  const systemScale = Platform.OS === 'android' ? fontScale : 1;
  expect(screen.UNSAFE_getByType(SymbolView).props.size * systemScale).toBe(24);
});
