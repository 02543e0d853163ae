import {createPageResponse} from '../schemas/common.js';
import {
  classificationQuery,
  classificationResponse,
  createProductBody,
  productListQuery,
  productResponse,
  updateProductBody,
} from '../schemas/products.js';
import {classifyProduct} from '../services/products/classifyProduct.js';
import {
  createProduct,
  updateProduct,
} from '../services/products/productCommands.js';
import {getProduct, listProducts} from '../services/products/productQueries.js';

export const productRoutes = [
  {
    method: 'get',
    path: '/products',
    summary: 'List products',
    permission: 'products.read',
    query: productListQuery,
    response: createPageResponse(productResponse),
    handler: listProducts,
  },
  // Before /products/:id, which also matches this path.
  {
    method: 'get',
    path: '/products/classify',
    summary: 'Look up a product name in the classification table',
    permission: 'products.read',
    query: classificationQuery,
    response: classificationResponse,
    handler: classifyProduct,
  },
  {
    method: 'get',
    path: '/products/:id',
    summary: 'Get a product',
    permission: 'products.read',
    response: productResponse,
    handler: getProduct,
  },
  {
    method: 'post',
    path: '/products',
    summary: 'Create a product',
    permission: 'products.write',
    body: createProductBody,
    status: 201,
    response: productResponse,
    handler: createProduct,
  },
  {
    method: 'patch',
    path: '/products/:id',
    summary: 'Update a product',
    permission: 'products.write',
    body: updateProductBody,
    response: productResponse,
    handler: updateProduct,
  },
];
