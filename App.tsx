import './translation';
import {reportFault} from './platform/crashReports';
import {session} from './services/app';
import {loadPreferences} from './services/preferences';

// First the preferences, so that no screen shows in the wrong theme or units.
void loadPreferences(session.deviceStorage)
  .catch(reportFault)
  .then(() => session.restore());

export {Root as default} from './components';
