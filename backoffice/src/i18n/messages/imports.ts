import {IMPORT_FAULTS, type ImportFaultCode} from '@patli/domain/api';
import type {Phrase, Phrases} from './phrase';

const SPANISH_FAULTS: Record<ImportFaultCode, string> = {
  not_utf8: 'El texto no está en UTF-8. Guarda el archivo como "CSV UTF-8" o como .xlsx',
  unreadable_workbook: 'No se puede leer el libro. Guárdalo de nuevo como .xlsx, sin contraseña',
  unclosed_quote: 'Unas comillas se abren y nunca se cierran',
  too_many_rows: 'El archivo es demasiado grande. Divídelo en archivos de hasta %{other} filas',
  no_header: 'No hay fila de encabezados. Parte de la plantilla, cuyas columnas son: %{other}',
  several_sheets: 'Hay varias hojas que podrían cargarse (%{other}). Deja solo una',
  not_geonames: 'No es una línea de los códigos postales de GeoNames para México (MX.txt)',
  missing_column: 'Falta esta columna',
  repeated_column: 'Esta columna aparece dos veces',
  extra_cells:
    'La fila tiene más celdas que el encabezado. Pon entre comillas los valores con separador',
  required: 'Falta este dato',
  garbled_text: '"%{value}" tiene caracteres dañados. Expórtalo de nuevo desde su origen en UTF-8',
  formula_error: 'La celda muestra el error de fórmula %{value}. Corrígela o escribe el valor',
  scientific_notation:
    'La hoja de cálculo abrevió este código a %{value} y perdió dígitos. Da formato de texto a la columna y captúralo de nuevo',
  bad_price: '"%{value}" no es un precio. Escribe pesos con hasta dos decimales, como 1234.50',
  bad_quantity: '"%{value}" no es un número entero de piezas',
  bad_date: '"%{value}" no es una fecha. Escribe dd/mm/aaaa',
  bad_yes_no: '"%{value}" no es sí ni no',
  bad_barcode: '"%{value}" no es un código de barras de 8 a 14 dígitos',
  bad_postcode: '"%{value}" no es un código postal como 06700 ni un prefijo como 06*',
  bad_choice: '"%{value}" no es una de estas opciones: %{other}',
  out_of_range: 'El valor es demasiado largo, grande o pequeño',
  repeated_row: 'Repite la fila %{other}',
  sku_lost_zeros:
    'El catálogo tiene el SKU %{other}. Da formato de texto a la columna para conservar sus ceros',
  barcode_taken: 'El código de barras %{value} pertenece al SKU %{other}',
  unknown_product: 'Ningún producto tiene el código %{value}',
  unknown_branch: 'Ninguna sucursal se llama "%{value}"',
  ambiguous_branch: 'Varias sucursales se llaman "%{value}". Cambia el nombre de una',
  offer_not_lower: 'El precio de oferta debe ser menor que el de lista, %{other}',
  offer_dates_reversed: 'La oferta termina antes de empezar',
};

const importFaults = Object.fromEntries(
  Object.entries(IMPORT_FAULTS).map(([code, english]) => [
    code,
    [SPANISH_FAULTS[code as ImportFaultCode], english.replaceAll('{', '%{')],
  ]),
) as Record<ImportFaultCode, Phrase>;

export const importMessages = {
  importFaults,
  imports: {
    title: ['Importar', 'Import'],
    about: [
      'Primero ves qué cambiará. Después se carga todo el archivo, o nada.',
      'First you see what will change. Then the whole file loads, or none of it.',
    ],
    kind: ['Qué importar', 'What to import'],
    file: ['Archivo', 'File'],
    pick: ['Elige o arrastra un archivo', 'Choose or drop a file'],
    pickAnother: ['Elige o arrastra otro archivo', 'Choose or drop another file'],
    branchInFile: ['Sucursal indicada en el archivo', 'Branch named in the file'],
    templates: ['Plantilla', 'Template'],
    exports: ['Exportar', 'Export'],
    sending: ['Enviando el archivo…', 'Sending the file…'],
    checking: ['Revisando las filas…', 'Checking the rows…'],
    saving: ['Guardando %{done} de %{total}…', 'Saving %{done} of %{total}…'],
    preview: ['Vista previa', 'Preview'],
    result: ['Resultado', 'Result'],
    apply: ['Aplicar cambios', 'Apply changes'],
    seeResult: ['Ver la lista', 'See the list'],
    applied: ['Listo. La app ya usa estos datos.', 'Done. The app now uses this data.'],
    nothingChanges: [
      'Todo está al día: este archivo no cambia nada.',
      'Everything is up to date: this file changes nothing.',
    ],
    noRows: ['El archivo solo tiene el encabezado.', 'The file has only its header.'],
    ignored: ['Columnas que no se leen: %{columns}', 'Columns that are not read: %{columns}'],
    andMore: ['Y %{count} más', 'And %{count} more'],
    faultCount: [
      '%{smart_count} error por corregir |||| %{smart_count} errores por corregir',
      '%{smart_count} error to fix |||| %{smart_count} errors to fix',
    ],
    row: ['Fila', 'Row'],
    column: ['Columna', 'Column'],
    cause: ['Causa', 'Cause'],
    record: ['Registro', 'Record'],
    guide: ['Qué lleva el archivo', 'What the file holds'],
    guides: {
      products: [
        'Una fila por producto: sku, nombre, marca, categoría, presentación, precio, código de barras, receta y sustancia activa. Para cambiar precios bastan sku y precio.',
        'A row for each product: sku, name, brand, category, presentation, price, barcode, prescription and active ingredient. To change prices, sku and price are enough.',
      ],
      stock: [
        'Una fila por producto y sucursal: sku o código de barras, sucursal y existencia. Si el conteo es de una sola sucursal, elígela y omite esa columna. Lo apartado por pedidos se conserva.',
        "A row for each product and branch: sku or barcode, branch and quantity. For one branch's count, choose it and leave that column out. Units reserved by orders stay reserved.",
      ],
      offers: [
        'Una fila por oferta: sku o código de barras, precio de oferta, inicio y fin (dd/mm/aaaa), y si es solo para socios.',
        'A row for each offer: sku or barcode, offer price, start and end (dd/mm/yyyy), and whether it is for members only.',
      ],
      zones: [
        'Una fila por código postal (06700) o prefijo (067*), con su tipo y su sucursal.',
        'A row for each postcode (06700) or prefix (067*), with its type and its branch.',
      ],
      postcodes: [
        'El archivo MX.zip de GeoNames, tal como se descarga de download.geonames.org/export/zip. Con él, la app sugiere la colonia al escribir un código postal.',
        "GeoNames' MX.zip, as it comes from download.geonames.org/export/zip. With it, the app suggests neighbourhoods for a postcode.",
      ],
    },
    rules: ['En cualquier archivo', 'In any file'],
    rulesText: [
      'Encabezados en español o inglés, precios en pesos y hasta %{rows} filas. Una celda opcional vacía deja el dato como está y un guion (-) lo borra. Cargarlo dos veces no cambia nada.',
      'Spanish or English headers, prices in pesos and up to %{rows} rows. A blank optional cell leaves a value alone, and a dash (-) empties it. Loading it twice changes nothing.',
    ],
  },
} satisfies Phrases;
