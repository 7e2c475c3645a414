import { fireEvent, screen } from '@testing-library/react-native';
import { TideRangeEditor } from '@/alerts/components/TideRangeEditor';
import { setUnits } from '@/units/useUnits';
import { renderWithServices } from '../support/render';

function renderEditor(minTideFt: number | null, maxTideFt: number | null) {
  const onChange = jest.fn();
  renderWithServices(<TideRangeEditor minTideFt={minTideFt} maxTideFt={maxTideFt} onChange={onChange} />);
  return onChange;
}

describe('TideRangeEditor', () => {
  it('does not raise the lowest tide above the highest', () => {
    renderEditor(4, 4);
    expect(screen.getByLabelText('Raise the lowest tide')).toBeDisabled();
  });

  it('starts a new limit within the other', () => {
    const onChange = renderEditor(9, null);
    fireEvent(screen.getByLabelText('Skip high tides'), 'valueChange', true);
    expect(onChange).toHaveBeenCalledWith({ maxTideFt: 9 });
  });

  it('steps by a tenth of a meter in metric units', () => {
    setUnits({ height: 'm' });
    const onChange = renderEditor(0, null);
    fireEvent.press(screen.getByLabelText('Raise the lowest tide'));
    expect(onChange).toHaveBeenCalledWith({ minTideFt: 0.328 });
  });
});
