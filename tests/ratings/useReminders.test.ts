import { act, renderHook } from '@testing-library/react-native';
import { changePrompts } from '@/ratings/hooks/usePrompts';
import { useReminders } from '@/ratings/hooks/useReminders';
import { addPrompts } from '@/ratings/prompts';
import { createPrediction } from '../support/predictions';
import { createWrapper } from '../support/render';
import { createTestServices } from '../support/services';
import { addTestSpot } from '../support/spots';
import { createTestPush } from '../support/subscription-services';

it('cancels the reminder of an earlier run when its prompt is dropped before the permission is read', async () => {
  const forecast = { spotId: addTestSpot().id, predictions: [createPrediction(18)] };
  changePrompts((prompts) => addPrompts(prompts, forecast, 'selected'));
  const push = createTestPush({ checkPermission: () => new Promise(() => undefined) });
  renderHook(useReminders, { wrapper: createWrapper(createTestServices({ push })) });

  await act(async () => changePrompts(() => []));

  expect(push.cancelNotification).toHaveBeenCalledWith('rating-prediction-18');
});
