import {PushBanner} from './notifications/PushBanner';
import {ReportSheet} from './people/ReportSheet';
import {ReactionSheets} from './reactions/ReactionSheets';

/** What can appear over any screen of a signed-in diver. */
export const CommunityOverlays = () => (
  <>
    <PushBanner />
    <ReactionSheets />
    <ReportSheet />
  </>
);
