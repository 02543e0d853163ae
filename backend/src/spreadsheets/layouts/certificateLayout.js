import {booleanCell, dateCell, defineLabels} from '../cellTypes.js';
import {defineColumn} from '../columns.js';
import {certificateTypeCell, ownerTypeCell} from './enumCells.js';
import {coveredClassesCell, expiryCell, scopeCodesCell} from './tradeCells.js';

export const certificateLayout = {
  titles: defineLabels('Certificates', '证照'),
  columns: [
    defineColumn('ownerName', 'Holder | 持证方'),
    defineColumn('ownerType', 'Holder type | 持证方类型', ownerTypeCell),
    defineColumn('type', 'Type | 证照类型', certificateTypeCell),
    defineColumn('number', 'Number | 证照编号'),
    defineColumn('issuer', 'Issuer | 发证机关'),
    defineColumn('validFrom', 'Valid from | 生效日期', dateCell),
    defineColumn('validTo', 'Valid until | 有效期至', expiryCell),
    defineColumn('isExpired', 'Expired | 已过期', booleanCell),
    defineColumn('coveredClasses', 'Classes | 许可类别', coveredClassesCell),
    defineColumn('scopeCodes', 'Scope | 经营范围', scopeCodesCell),
    defineColumn('verifierName', 'Verified by | 审核人'),
    defineColumn('verifiedOn', 'Verified on | 审核日期', dateCell),
    defineColumn('isArchived', 'Archived | 已归档', booleanCell),
  ],
};
