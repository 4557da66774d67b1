import account from './account.json';
import addresses from './addresses.json';
import auth from './auth.json';
import branches from './branches.json';
import cart from './cart.json';
import catalogue from './catalogue.json';
import checkout from './checkout.json';
import club from './club.json';
import common from './common.json';
import errors from './errors.json';
import favourites from './favourites.json';
import forms from './forms.json';
import help from './help.json';
import home from './home.json';
import legal from './legal.json';
import offers from './offers.json';
import orders from './orders.json';
import product from './product.json';
import search from './search.json';

export const en = {
  account,
  addresses,
  auth,
  branches,
  cart,
  catalogue,
  checkout,
  club,
  common,
  errors,
  favourites,
  forms,
  help,
  home,
  legal,
  offers,
  orders,
  product,
  search,
};
