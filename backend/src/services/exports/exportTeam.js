import {users} from '../../models/users.js';
import {teamLayout} from '../../spreadsheets/layouts/teamLayout.js';
import {createExportFile} from './createExportFile.js';
import {loadSelection} from './exportQueries.js';

export async function exportTeam(context) {
  return createExportFile(
    context,
    teamLayout,
    await loadSelection(context, users),
  );
}
