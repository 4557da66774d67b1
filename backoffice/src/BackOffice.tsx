import type {ReactNode} from 'react';
import {Admin, CustomRoutes, memoryStore, Resource} from 'react-admin';
import {Route} from 'react-router-dom';
import {dataProvider} from './api/dataProvider';
import {queryClient} from './api/queries';
import {i18nProvider} from './i18n/i18nProvider';
import {CrashPage} from './layout/CrashPage';
import {Layout} from './layout/Layout';
import {NotFoundPage} from './layout/NotFoundPage';
import {AccountPage} from './pages/account/AccountPage';
import {ActivityList} from './pages/activity/ActivityList';
import {BranchForm} from './pages/branches/BranchForm';
import {BranchList} from './pages/branches/BranchList';
import {CouponForm} from './pages/coupons/CouponForm';
import {CouponList} from './pages/coupons/CouponList';
import {ImportPage} from './pages/imports/ImportPage';
import {OfferForm} from './pages/offers/OfferForm';
import {OfferList} from './pages/offers/OfferList';
import {OrderPage} from './pages/orders/OrderPage';
import {OrderQueue} from './pages/orders/OrderQueue';
import {SlipsPage} from './pages/orders/SlipsPage';
import {ProductForm} from './pages/products/ProductForm';
import {ProductList} from './pages/products/ProductList';
import {RewardRuleForm} from './pages/rewards/RewardRuleForm';
import {RewardRuleList} from './pages/rewards/RewardRuleList';
import {SettingsPage} from './pages/settings/SettingsPage';
import {SlotForm} from './pages/slots/SlotForm';
import {SlotList} from './pages/slots/SlotList';
import {StockList} from './pages/stock/StockList';
import {TodayPage} from './pages/today/TodayPage';
import {ZoneForm} from './pages/zones/ZoneForm';
import {ZoneList} from './pages/zones/ZoneList';
import {authProvider} from './session/authProvider';
import {SignInPage} from './session/SignInPage';
import {darkTheme, lightTheme} from './theme/theme';

// Filters hold customers' phone numbers, so a shared counter computer must not keep them.
const store = memoryStore();

export const BackOffice = (): ReactNode => (
  <Admin
    authProvider={authProvider}
    dataProvider={dataProvider}
    i18nProvider={i18nProvider}
    queryClient={queryClient}
    store={store}
    theme={lightTheme}
    darkTheme={darkTheme}
    layout={Layout}
    loginPage={SignInPage}
    dashboard={TodayPage}
    catchAll={NotFoundPage}
    error={CrashPage}
    requireAuth
    disableTelemetry>
    <Resource name="orders" list={OrderQueue} show={OrderPage} recordRepresentation="folio" />
    <Resource name="products" list={ProductList} create={ProductForm} edit={ProductForm} />
    <Resource name="stock" list={StockList} />
    <Resource
      name="offers"
      list={OfferList}
      create={OfferForm}
      edit={OfferForm}
      recordRepresentation="productName"
    />
    <Resource
      name="coupons"
      list={CouponList}
      create={CouponForm}
      edit={CouponForm}
      recordRepresentation="code"
    />
    <Resource
      name="reward-rules"
      list={RewardRuleList}
      create={RewardRuleForm}
      edit={RewardRuleForm}
      recordRepresentation="productName"
    />
    <Resource name="branches" list={BranchList} create={BranchForm} edit={BranchForm} />
    <Resource
      name="zones"
      list={ZoneList}
      create={ZoneForm}
      edit={ZoneForm}
      recordRepresentation="postcode"
    />
    <Resource name="slots" list={SlotList} create={SlotForm} recordRepresentation="branchName" />
    <Resource name="audit" list={ActivityList} />
    <CustomRoutes>
      <Route path="/orders/slips/:ids" element={<SlipsPage />} />
      <Route path="/imports/:kind?" element={<ImportPage />} />
      <Route path="/settings" element={<SettingsPage />} />
      <Route path="/account" element={<AccountPage />} />
    </CustomRoutes>
  </Admin>
);
