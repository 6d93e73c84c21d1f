/** How catalogs and lists shorten words. */
export const shorthand = `
inoxidable = inox
galvanizado = galv
juego = jgo = kit = set
paquete = paq = pack
blanco = bco
negro = ngo
hexagonal = hex
estandar = std
accesorio = acc
repuesto = refaccion
herramienta = hta
tornillo = torn
valvula = valv
reduccion > red
conector = conect
interruptor = interr
termomagnetico = termomag
electrico = elec
hidraulico = hid
sanitario = sanit
aluminio = alum
plastico = plast
transparente = transp
profesional = prof
industrial = ind
reforzado > ref
exterior = ext
interior = int
cedula = ced
milimetrico = metrico
chico > ch, pequeno
mediano > m, med
grande > g, gde
extra grande > xg, eg
`;
