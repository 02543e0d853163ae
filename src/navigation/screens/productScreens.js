import {ProductDetailScreen} from '../../screens/products/ProductDetailScreen';
import {ProductFormScreen} from '../../screens/products/ProductFormScreen';
import {ProductListScreen} from '../../screens/products/ProductListScreen';
import {ROUTES} from '../routeNames';

export const productScreens = [
  {
    name: ROUTES.productList,
    path: 'products',
    permission: 'products.read',
    component: ProductListScreen,
    storeNames: [],
  },
  {
    name: ROUTES.productForm,
    path: 'products/form',
    permission: 'products.write',
    component: ProductFormScreen,
  },
  {
    name: ROUTES.productDetail,
    path: 'products/:id',
    permission: 'products.read',
    component: ProductDetailScreen,
    storeNames: ['products', 'certificates'],
  },
];
