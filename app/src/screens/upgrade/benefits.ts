import Aperture from 'lucide-react-native/icons/aperture';
import Folders from 'lucide-react-native/icons/folders';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Video from 'lucide-react-native/icons/video';
import { FREE_PROJECT_LIMIT } from '../../domain/entitlement';
import type { CameraAbilities } from '../../ports/Camera';
import type { Glyph } from '../../ui/Icon';

interface Benefit {
  glyph: Glyph;
  title: string;
  promise: string;
  /** Where this camera gives less than the promise. */
  shortfall?: (camera: CameraAbilities) => string | null;
}

const LACKING = "Not available on this device's camera.";

export const BENEFITS: Benefit[] = [
  { glyph: Folders, title: 'Unlimited projects', promise: `The free plan holds ${FREE_PROJECT_LIMIT}.` },
  {
    glyph: SunMedium,
    title: 'HDR photos',
    promise: 'Detail in highlights and shadows.',
    shortfall({ hdr }) {
      if (hdr === 'auto') return 'HDR Auto: this iPhone blends exposures only when it judges that useful.';
      return hdr ? null : LACKING;
    },
  },
  {
    glyph: Video,
    title: '4K video',
    promise: 'Four times the pixels of 1080p.',
    shortfall: ({ uhd }) => (uhd ? null : LACKING),
  },
  {
    glyph: Aperture,
    title: 'Manual controls',
    promise: 'ISO, shutter speed and exposure.',
    shortfall({ manual, evBias }) {
      if (manual)
        return evBias ? null : 'ISO and shutter speed only: this camera has no exposure compensation.';
      return evBias
        ? 'Exposure compensation only: this camera does not offer ISO or shutter speed.'
        : LACKING;
    },
  },
  { glyph: MegaphoneOff, title: 'No ads', promise: 'Nothing on screen but your work.' },
];
