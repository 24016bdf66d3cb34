import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { ProjectSummary } from '../../domain/project';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useNavigator } from './useNavigator';

interface Props {
  projectId: string;
  children: (project: ProjectSummary) => ReactNode;
}

/**
 * The way into a project. It asks for authentication on entry, holds the project open while it is
 * mounted, and takes its content off the screen whenever the project is closed.
 */
export const LockGate = observer(function LockGate({ projectId, children }: Props) {
  const { locks, notices, projects } = useStores();
  const navigator = useNavigator();
  const project = projects.find(projectId);
  const attempts = useRef(0);

  async function unlock() {
    const attempt = ++attempts.current;
    const passed = await locks.unlock([projectId], `Open ${project?.name ?? 'this project'}`);
    if (!passed && attempt === attempts.current && navigator.isFocused()) navigator.popTo('Projects');
  }

  const enter = useEffectEvent(() => {
    if (locks.isClosed(projectId)) notices.watch(unlock());
  });
  useEffect(() => {
    enter();
    return locks.hold(projectId);
  }, [locks, projectId]);

  const gone = !project;
  useEffect(() => {
    if (gone) navigator.popTo('Projects');
  }, [gone, navigator]);

  if (!project) return null;
  if (!locks.isClosed(projectId)) return children(project);
  return (
    <Screen>
      <Header title={project.name} onExit={() => navigator.popTo('Projects')} />
      <EmptyState
        glyph={Lock}
        title="This project is locked"
        message="Unlock it with your face, fingerprint or passcode."
      >
        <Button label="Unlock" onPress={() => notices.watch(unlock())} />
      </EmptyState>
    </Screen>
  );
});
