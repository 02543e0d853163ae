import {booleanCell, defineLabels} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {roleCell} from './enumCells.js';

export const teamLayout = {
  titles: defineLabels('Team', '团队'),
  columns: [
    defineColumn('displayName', 'Name | 姓名'),
    defineColumn('email', 'E-mail | 邮箱'),
    defineColumn('role', 'Role | 角色', roleCell),
    defineColumn('active', 'Active | 在职', booleanCell),
  ],
};
