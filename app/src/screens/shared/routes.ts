import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Projects: undefined;
  Project: { projectId: string };
  /** `overlayId` is a photo to show faintly over the preview. */
  Camera: { projectId?: string; overlayId?: string } | undefined;
  /** From Camera, a closed project shows that visit's shots and asks for no authentication. */
  Viewer: { projectId: string; mediaId: string; from?: 'camera' | 'playlist' };
  Markup: { projectId: string; mediaId: string };
  /** Without `otherId`, it first asks for the other photo. */
  Compare: { projectId: string; mediaId: string; otherProjectId?: string; otherId?: string };
  Settings: undefined;
  Upgrade: undefined;
  SignIn: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
