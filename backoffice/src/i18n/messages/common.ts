import type {Phrases} from './phrase';

export const commonMessages = {
  common: {
    back: ['Volver', 'Back'],
    save: ['Guardar', 'Save'],
    cancel: ['Cancelar', 'Cancel'],
    saving: ['Guardando', 'Saving'],
    delete: ['Eliminar', 'Delete'],
    keep: ['Conservar', 'Keep it'],
    retry: ['Reintentar', 'Retry'],
    seeAll: ['Ver todo', 'See all'],
    yes: ['Sí', 'Yes'],
    no: ['No', 'No'],
    active: {masculine: ['Activo', 'Active'], feminine: ['Activa', 'Active']},
    inactive: {masculine: ['Inactivo', 'Inactive'], feminine: ['Inactiva', 'Inactive']},
    loadFailed: ['No pudimos cargar esto', "We couldn't load this"],
    stale: [
      'No se pudo actualizar: lo que ves puede haber cambiado.',
      "Couldn't refresh: what you see may have changed.",
    ],
    crashed: ['Algo salió mal', 'Something went wrong'],
    crashedText: ['Lo que ya guardaste está a salvo.', 'Whatever you had saved is safe.'],
    restart: ['Volver al inicio', 'Back to the start'],
    noPage: ['Esta página no existe', "This page doesn't exist"],
    sizeLimit: ['hasta %{megabytes} MB', 'up to %{megabytes} MB'],
  },
  menu: {
    title: ['Menú', 'Menu'],
    counter: ['Mostrador', 'Counter'],
    catalogue: ['Catálogo', 'Catalogue'],
    promotions: ['Promociones', 'Promotions'],
    shop: ['Farmacia', 'Pharmacy'],
  },
  list: {
    range: ['%{first}–%{last} de %{total}', '%{first}–%{last} of %{total}'],
    pages: ['Páginas', 'Pages'],
    page: ['Página %{page}', 'Page %{page}'],
    next: ['Página siguiente', 'Next page'],
    previous: ['Página anterior', 'Previous page'],
    noMatch: ['Nada coincide', 'Nothing matches'],
    noMatchText: [
      'Prueba con otra búsqueda o quita los filtros.',
      'Try another search, or clear the filters.',
    ],
    clear: ['Quitar filtros', 'Clear filters'],
    anyState: ['Activos e inactivos', 'Active and inactive'],
    onlyActive: ['Solo activos', 'Active only'],
    onlyInactive: ['Solo inactivos', 'Inactive only'],
  },
  period: {
    day: {
      previous: ['Día anterior', 'Previous day'],
      next: ['Día siguiente', 'Next day'],
      current: ['Hoy', 'Today'],
    },
    week: {
      previous: ['Semana anterior', 'Previous week'],
      next: ['Semana siguiente', 'Next week'],
      current: ['Esta semana', 'This week'],
    },
  },
  weekdays: {
    mon: ['Lunes', 'Monday'],
    tue: ['Martes', 'Tuesday'],
    wed: ['Miércoles', 'Wednesday'],
    thu: ['Jueves', 'Thursday'],
    fri: ['Viernes', 'Friday'],
    sat: ['Sábado', 'Saturday'],
    sun: ['Domingo', 'Sunday'],
  },
  signIn: {
    title: ['Panel de la farmacia', 'Pharmacy back office'],
    text: ['Entra con tu cuenta de operador.', 'Sign in with your operator account.'],
    action: ['Iniciar sesión', 'Sign in'],
    expired: ['Tu sesión terminó', 'Your session has ended'],
    expiredText: [
      'Entra de nuevo para seguir donde te quedaste.',
      'Sign in again to carry on where you left off.',
    ],
  },
  account: {
    title: ['Mi cuenta', 'My account'],
    language: ['Idioma', 'Language'],
    signOut: ['Cerrar sesión', 'Sign out'],
    changePassword: ['Cambiar contraseña', 'Change password'],
    passwordChanged: [
      'Contraseña cambiada. Tus otras sesiones se cerraron.',
      'Password changed. Your other sessions have ended.',
    ],
  },
  // What react-admin's own parts ask for.
  ra: {
    action: {
      open: ['Abrir', 'Open'],
      close: ['Cerrar', 'Close'],
      sort: ['Ordenar', 'Sort'],
      clear_input_value: ['Borrar', 'Clear'],
    },
    page: {loading: ['Patli', 'Patli']},
    message: {
      loading: ['Cargando', 'Loading'],
      invalid_form: ['Revisa los campos marcados', 'Check the marked fields'],
      unsaved_changes: [
        'Hay cambios sin guardar. ¿Quieres descartarlos?',
        'There are unsaved changes. Discard them?',
      ],
    },
    notification: {
      created: ['Guardado', 'Saved'],
      updated: ['Guardado', 'Saved'],
      deleted: ['Eliminado', 'Deleted'],
    },
  },
} satisfies Phrases;
