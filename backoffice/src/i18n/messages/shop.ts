import type {Phrases} from './phrase';

export const shopMessages = {
  branches: {
    title: ['Sucursales', 'Branches'],
    about: [
      'Su horario y su cupo definen los horarios de entrega.',
      'Their hours and capacity make the delivery slots.',
    ],
    create: ['Nueva sucursal', 'New branch'],
    empty: ['Aún no hay sucursales', 'No branches yet'],
    emptyText: [
      'Agrega una para entregas exprés, y un centro de distribución para envíos nacionales.',
      'Add one for express delivery, and a fulfilment centre for national shipping.',
    ],
    search: ['Nombre o dirección', 'Name or address'],
    all: ['Todas las sucursales', 'All branches'],
    showAll: ['Ver las %{count} sucursales', 'Show all %{count} branches'],
    deliveries: ['Entregas', 'Deliveries'],
    latHint: ['Como 19.4194', 'Such as 19.4194'],
    lngHint: ['Como -99.1601', 'Such as -99.1601'],
    activeHint: [
      'Si la desactivas, sus zonas pasan a envío nacional',
      'When it is off, its zones get national shipping',
    ],
    centreHint: [
      'Surte los envíos nacionales y no aparece en el mapa',
      'Fills national orders, and stays off the map',
    ],
  },
  hours: {
    open: ['Abierto', 'Open'],
    allDay: ['24 horas', '24 hours'],
    closed: ['Cerrado', 'Closed'],
    openAt: ['Abre', 'Opens'],
    closeAt: ['Cierra', 'Closes'],
    nextDay: ['al otro día', 'next day'],
    copyMonday: ['Copiar el lunes a todos', 'Copy Monday to all'],
    incomplete: [
      'Cada día abierto necesita hora de apertura y de cierre',
      'Each open day needs an opening and a closing time',
    ],
  },
  zones: {
    title: ['Zonas', 'Zones'],
    about: [
      'Gana el código más específico. El resto del país es envío nacional.',
      'The longest match wins. Everywhere else gets national shipping.',
    ],
    one: ['Zona', 'Zone'],
    create: ['Nueva zona', 'New zone'],
    empty: ['Aún no hay zonas', 'No zones yet'],
    emptyText: [
      'Asigna códigos postales a una sucursal para ofrecer entrega exprés.',
      'Give a branch some postcodes to offer express delivery.',
    ],
    search: ['Código postal o sucursal', 'Postcode or branch'],
    range: ['Del %{first} al %{last}', '%{first} to %{last}'],
    delete: ['¿Eliminar esta zona?', 'Delete this zone?'],
    deleteText: [
      'Sus códigos postales pasarán a una zona más amplia o, si no la hay, a envío nacional.',
      'Its postcodes go to a wider zone or, without one, to national shipping.',
    ],
  },
  slots: {
    title: ['Horarios de entrega', 'Delivery slots'],
    about: [
      'Se abren solos con tres días de anticipación. Un cupo de 0 cierra el horario.',
      'They open by themselves three days ahead. A capacity of 0 closes one.',
    ],
    one: ['Horario', 'Slot'],
    create: ['Horario extra', 'Extra slot'],
    empty: ['Este día no tiene horarios', 'This day has no slots'],
    emptyText: [
      'Elige uno de los próximos tres días o agrega un horario extra.',
      'Choose one of the next three days, or add an extra slot.',
    ],
    booked: ['%{booked} de %{capacity}', '%{booked} of %{capacity}'],
    full: ['Lleno', 'Full'],
    followBranch: ['Restablecer', 'Reset'],
    branchTime: ['Hora de la sucursal', "On the branch's clock"],
  },
  postcodes: {title: ['Códigos postales', 'Postcodes']},
  settings: {
    title: ['Datos y contacto', 'Shop details'],
    about: [
      'La app oculta los contactos que dejes vacíos.',
      'The app hides any contact that you leave blank.',
    ],
    contacts: ['Atención a clientes', 'Customer support'],
    seller: ['Datos legales', 'Legal details'],
  },
  audit: {
    title: ['Bitácora', 'Activity'],
    about: [
      'Quién cambió qué. Los pasos de un pedido están en su página.',
      "Who changed what. An order's steps are on its own page.",
    ],
    empty: ['Aún no hay cambios', 'No changes yet'],
    emptyText: [
      'Cada cambio queda aquí, con quién lo hizo.',
      'Each change is kept here, with who made it.',
    ],
    search: ['Correo del operador', "Operator's e-mail"],
    anySubject: ['Todas las secciones', 'All sections'],
  },
  history: {
    title: ['Historial', 'History'],
    earlier: ['Ver anteriores', 'Show earlier'],
    actions: {
      create: ['Alta', 'Added'],
      update: ['Cambio', 'Edited'],
      delete: ['Baja', 'Deleted'],
      import: ['Importación', 'Import'],
      copy: ['Semana copiada', 'Week copied'],
      tracking: ['Guía de envío', 'Tracking'],
    },
  },
} satisfies Phrases;
