import { ProgressScreen } from '@/features/progress/ProgressScreen';
import { withGym } from '@/shared/gyms/currentGym';

export default withGym(ProgressScreen);
