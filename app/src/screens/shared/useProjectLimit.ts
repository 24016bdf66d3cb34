import { LIMIT_REACHED } from '../../stores/ProjectsStore';
import { useStores } from '../../stores/useStores';
import { useNavigator } from './useNavigator';

/** Returns a check for room for one more project, which opens Upgrade when there is none. */
export function useProjectLimit(): () => boolean {
  const { notices, projects } = useStores();
  const navigator = useNavigator();
  return () => {
    if (projects.mayCreate) return true;
    notices.info(LIMIT_REACHED);
    navigator.navigate('Upgrade');
    return false;
  };
}
