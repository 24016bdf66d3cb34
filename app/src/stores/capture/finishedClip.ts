import { when } from 'mobx';
import { UnreadableMediaError, UserError } from '../../domain/errors';
import type { Intake, MediaFacts, Staged } from '../../library/Library';
import type { AppPhase } from '../../ports/Lifecycle';
import type { ClipEnding } from './ClipRecorder';

const SHORTEST_INTERRUPTED_SEC = 1;
const EARLY_ENDINGS = {
  interrupted: 'Recording was interrupted.',
  diskFull: 'Recording stopped because storage is almost full.',
};

/** The clip may well be sound, so it stays staged for start-up to adopt. */
export class LeftForNextStart extends UserError {}

export async function inspectClip(
  intake: Intake,
  staged: Staged,
  app: { phase: AppPhase },
): Promise<MediaFacts> {
  const inBackground = () => app.phase === 'background';
  const beganInBackground = inBackground();
  try {
    return await intake.inspect(staged);
  } catch (cause) {
    if (!(cause instanceof UnreadableMediaError)) {
      throw new LeftForNextStart("Couldn't file the video. It will be added when the app next starts.", {
        cause,
      });
    }
    if (!beganInBackground && !inBackground()) {
      throw new UserError("The recording can't be played, so it wasn't kept.", { cause });
    }
    // A system may withhold its decoders from a hidden app, which says nothing about the clip.
    await when(() => !inBackground());
    return inspectClip(intake, staged, app);
  }
}

/** What the user should hear about a clip, if anything. Throws if it is not to be kept. */
export function judgeClip(facts: MediaFacts, { ending, uhd }: { ending: ClipEnding; uhd: boolean }): string {
  const early = ending !== 'asked' && EARLY_ENDINGS[ending];
  if (early && (facts.durationSec ?? 0) < SHORTEST_INTERRUPTED_SEC) {
    throw new UserError(`${early} The video was under a second long, so it wasn't kept.`);
  }
  const fellShort = uhd && facts.resolution !== '4k';
  const remarks = [
    early && `${early} The video so far is saved.`,
    fellShort && `The camera couldn't record 4K, so this video is ${facts.width}×${facts.height}.`,
  ];
  return remarks.filter(Boolean).join(' ');
}
