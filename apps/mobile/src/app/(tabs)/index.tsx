import { ClimbScreen } from '@/features/climb/ClimbScreen';
import { withGym } from '@/shared/gyms/currentGym';

export default withGym(ClimbScreen);
