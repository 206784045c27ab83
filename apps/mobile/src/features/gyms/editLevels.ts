import { router } from 'expo-router';
import { createdSystem } from '@/shared/grading/createdSystem';
import { ask } from '@/ui/confirm';
import type { GymValues } from './gymValues';
import type { SystemChoice } from './systemChoices';

/**
 * Opens the editor on the system that a gym's form has chosen. It gets a copy unless the system is
 * that gym's own, so that no other gym changes unasked. A new gym has a null id.
 */
export async function editLevels(
  { value, name, gyms }: SystemChoice,
  gymId: string | null,
  entered: GymValues,
): Promise<void> {
  const others = gyms.filter(({ id }) => id !== gymId);
  const justCreated = gyms.length === 0 && createdSystem.getState().systemId === value;
  let inPlace = justCreated || others.length < gyms.length;
  if (inPlace && others.length > 0) {
    const answer = await ask({
      title: 'Change the levels for which gyms?',
      message: `${name} is also used by ${others.map((gym) => gym.name).join(', ')}.`,
      action: 'Only this gym',
      alternative: 'All of them',
    });
    if (answer === 'no') return;
    inPlace = answer === 'alternative';
  }
  const params = { from: value, colors: entered.colors.join(), gym: entered.name };
  router.navigate(inPlace ? `/grading/${value}` : { pathname: '/grading/new', params });
}
