import { formatCount } from '../format/text';
import type { ProfileNames } from '../user/user';

interface MaydayScript {
  vesselName: string;
  /** The lines that follow the position. Brackets mark what the speaker has to fill in. */
  closingLines: string[];
}

function endSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

export function createMaydayScript(
  { displayName, boatName }: ProfileNames,
  note: string | null,
  peopleAboardCount: number | null,
): MaydayScript {
  return {
    vesselName: boatName ?? displayName,
    closingLines: [
      note === null ? '[Say what is wrong.]' : endSentence(note),
      peopleAboardCount === null
        ? '[Say how many people are aboard.]'
        : `${formatCount(peopleAboardCount, 'person', 'people')} aboard.`,
      'I require immediate assistance. Over.',
    ],
  };
}
