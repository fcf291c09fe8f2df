import { OrderScreen } from './order-screen';
import { OrdersScreen } from './orders-screen';
import { StoreScreen } from './store-screen';

export const storeScreens = { Store: StoreScreen, Orders: OrdersScreen, Order: OrderScreen };
