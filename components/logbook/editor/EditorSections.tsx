import {PhotosSection} from '../../media/PhotosSection';
import {BuddiesSection} from './BuddiesSection';
import {ConditionsSection} from './ConditionsSection';
import {EquipmentSection} from './EquipmentSection';
import {EssentialsSection} from './EssentialsSection';
import {GasSection} from './GasSection';
import {MarineLifeSection} from './MarineLifeSection';
import {NotesSection} from './NotesSection';
import {PositionSection} from './PositionSection';

export function EditorSections({isNew}: {isNew: boolean}) {
  return (
    <>
      <EssentialsSection isNew={isNew} />
      <BuddiesSection />
      <ConditionsSection />
      <GasSection />
      <EquipmentSection />
      <MarineLifeSection />
      <NotesSection />
      <PhotosSection />
      <PositionSection />
    </>
  );
}
