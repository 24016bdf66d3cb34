import { FREE_PROJECT_LIMIT } from '../../domain/entitlement';
import { countOf } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { useNavigator } from './useNavigator';

/** Returns a check for room for one more project, which opens Upgrade when there is none. */
export function useProjectLimit(): () => boolean {
  const { notices, projects } = useStores();
  const navigator = useNavigator();
  return () => {
    if (projects.mayCreate) return true;
    notices.info(`The free plan holds ${countOf(FREE_PROJECT_LIMIT, 'project')}.`);
    navigator.navigate('Upgrade');
    return false;
  };
}
