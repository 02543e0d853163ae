import {z} from 'zod';
import {LANGUAGES} from '../spreadsheets/cellTypes.js';
import {customerListQuery} from './customers.js';
import {queryBoolean} from './fields.js';
import {partnerListQuery} from './partners.js';
import {productListQuery} from './products.js';

export const languageQuery = z.object({
  language: z.enum(LANGUAGES).default('zh-CN'),
});

/** The filters of a list, without its paging, and `language`. */
function createExportQuery(listQuery) {
  return listQuery
    .omit({updatedSince: true, cursor: true, limit: true, sort: true})
    .extend(languageQuery.shape);
}

const archiveFilter = {
  isArchived: queryBoolean
    .optional()
    .meta({description: 'true exports the archived records instead.'}),
};

export const productExportQuery =
  createExportQuery(productListQuery).extend(archiveFilter);
export const customerExportQuery =
  createExportQuery(customerListQuery).extend(archiveFilter);
export const partnerExportQuery =
  createExportQuery(partnerListQuery).extend(archiveFilter);
