import type {Phrase, Phrases} from './phrase';

const email: Phrase = [
  'Escribe un correo como nombre@dominio.mx',
  'Enter an e-mail such as name@domain.mx',
];
const phone: Phrase = [
  'Escribe un número mexicano de 10 dígitos',
  'Enter a 10-digit Mexican number',
];
const reversed: Phrase = ['Termina antes de empezar', 'It ends before it starts'];

export const errorMessages = {
  errors: {
    offline: [
      'No hay conexión con el servidor. Revisa tu red.',
      "The server can't be reached. Check your connection.",
    ],
    internal: [
      'Algo falló de nuestro lado. Intenta de nuevo.',
      'Something went wrong on our side. Try again.',
    ],
    unavailable: [
      'El servicio no está disponible. Intenta en un momento.',
      'The service is unavailable. Try again in a moment.',
    ],
    invalid_input: ['Este valor no es válido', 'This value is not valid'],
    not_a_count: ['Escribe un número entero', 'Enter a whole number'],
    not_found: [
      'No encontramos lo que buscas. Revisa el enlace.',
      "We couldn't find that. Check the link.",
    ],
    too_large: ['El archivo es demasiado grande', 'The file is too large'],
    too_fast: [
      'Demasiados intentos. Espera unos minutos.',
      'Too many attempts. Try again in a few minutes.',
    ],
    no_session: ['Inicia sesión y vuelve a intentarlo', 'Sign in and try again'],
    forbidden: ['Esta cuenta no es de un operador', "This account is not an operator's"],
    wrong_credentials: ['Correo o contraseña incorrectos', 'Wrong e-mail or password'],
    wrong_password: ['La contraseña actual no es correcta', 'The current password is wrong'],
    order_changed: [
      'Alguien más ya movió este pedido',
      'Someone else has already moved this order',
    ],
    wrong_step: [
      'No puede avanzar desde su estado actual',
      "It can't advance from its current status",
    ],
    payment_in_progress: [
      'El pago de este pedido aún se está confirmando',
      'A payment for this order is still being confirmed',
    ],
    not_trackable: [
      'Solo un envío nacional abierto lleva guía',
      'Only an open national order takes a tracking number',
    ],
    capacity_below_booked: ['No puede ser menor que lo reservado', "Can't be below what is booked"],
    coupon_code_taken: ['Otro cupón ya usa este código', 'Another coupon already has this code'],
    dates_reversed: reversed,
    offer_dates_reversed: reversed,
    offer_not_lower: ['Debe ser menor que el precio de lista', 'It must be below the list price'],
    sku_taken: ['Otro producto ya usa este SKU', 'Another product already has this SKU'],
    barcode_taken: [
      'Otro producto ya usa uno de estos códigos',
      'Another product already has one of these barcodes',
    ],
    unknown_product: ['Este producto no existe', "This product doesn't exist"],
    unknown_branch: ['Elige una sucursal', 'Choose a branch'],
    rule_exists: [
      'Este producto ya tiene una recompensa activa',
      'This product already has an active reward',
    ],
    zone_exists: ['Ya hay una zona con este código', 'There is already a zone for this postcode'],
    centre_exists: [
      'Otra sucursal ya es el centro de distribución',
      'Another branch is already the fulfilment centre',
    ],
    bad_image: [
      'No pudimos leer la foto. Guárdala como JPEG, PNG o WebP.',
      "The photo can't be read. Save it as JPEG, PNG or WebP.",
    ],
    import_refused: [
      'No se cargó nada. Corrige el archivo y elígelo de nuevo.',
      'Nothing was loaded. Fix the file and choose it again.',
    ],
  },
  form: {
    unsaved: ['Cambios sin guardar', 'Unsaved changes'],
    showSecret: ['Mostrar', 'Show'],
    hideSecret: ['Ocultar', 'Hide'],
    shopTime: ['Hora de la CDMX', 'Mexico City time'],
    required: ['Falta este dato', 'This is required'],
    notPesos: ['Escribe pesos, como 1,234.50', 'Enter pesos, such as 1,234.50'],
    negative: ['No puede ser negativo', "It can't be negative"],
    notPositive: ['Debe ser mayor que cero', 'It must be more than zero'],
    tooLarge: ['Es demasiado grande', 'It is too large'],
    tooShort: ['Al menos %{limit} caracteres', 'At least %{limit} characters'],
    tooLong: ['Hasta %{limit} caracteres', 'At most %{limit} characters'],
    tooMany: ['Caben hasta %{limit}', 'There is room for %{limit} at most'],
    invalid: {
      email,
      suggestionsEmail: email,
      privacyEmail: email,
      phone,
      supportPhone: phone,
      end: reversed,
      consultationUrl: [
        'Escribe una dirección que empiece con https://',
        'Enter an address that starts with https://',
      ],
      barcode: [
        'Hasta 20 códigos, de 8 a 14 dígitos cada uno',
        'Up to 20 barcodes, of 8 to 14 digits each',
      ],
      code: [
        'De 4 a 16 letras sin acento, dígitos o guiones',
        '4 to 16 unaccented letters, digits, hyphens or underscores',
      ],
      postcode: [
        '5 dígitos, o los primeros: 067 abarca del 06700 al 06799',
        '5 digits, or the first few: 067 covers 06700 to 06799',
      ],
      lat: ['Debe estar entre −90 y 90', 'It must be between −90 and 90'],
      lng: ['Debe estar entre −180 y 180', 'It must be between −180 and 180'],
    },
  },
} satisfies Phrases;
