import {chooseFile} from './chooseFile';

const accept = 'image/jpeg,image/png,image/webp';

export const camera = {
  // A desktop browser ignores `capture` and shows its file dialog.
  takePhoto: () => chooseFile({accept, capture: 'environment'}),
  choosePhoto: () => chooseFile({accept}),
};
