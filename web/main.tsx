import {createRoot} from 'react-dom/client';
import App from '../App';
import {OtherTabNotice} from './OtherTabNotice';
import {claimDevice} from './tabLock';

const root = createRoot(document.getElementById('root') as HTMLElement);

claimDevice({
  onGranted: () => root.render(<App />),
  onWaiting: takeOver => root.render(<OtherTabNotice onTakeOver={takeOver} />),
});
