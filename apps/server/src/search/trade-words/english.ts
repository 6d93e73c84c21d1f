/** The app is bilingual and catalogs are not. */
export const english = `
hammer > martillo
sledgehammer > marro
mallet > mazo
screwdriver > desarmador, destornillador
wrench > llave
adjustable wrench > llave ajustable
pipe wrench > llave stilson, llave tubo
allen key, hex key > llave allen, llave hexagonal
socket set > juego dados
socket wrench > matraca
pliers > pinza
tape measure, measuring tape > flexometro
level > nivel
square > escuadra, cuadrado
saw > sierra, serrucho
handsaw > serrucho
hacksaw > arco segueta, segueta
circular saw > sierra circular
jigsaw > sierra caladora
chainsaw > motosierra
saw blade > disco sierra
blade > disco, cuchilla, navaja
drill > taladro, rotomartillo
hammer drill > rotomartillo
drill bit, bit > broca, punta
grinder, angle grinder > esmeriladora
sander > lijadora
sandpaper > lija
file > lima
chisel > cincel, formon
clamp > prensa, abrazadera
vise > tornillo banco
knife > cuchillo, navaja
utility knife, box cutter > cutter, navaja
scissors, shears > tijera
trowel > cuchara albanil, llana
putty knife > espatula
crowbar > barra una, barreta
axe > hacha
pickaxe > zapapico
shovel, spade > pala
rake > rastrillo
hoe > azadon
wheelbarrow > carretilla
hand truck, dolly > diablo
ladder > escalera
step ladder, stepladder > escalera tijera
toolbox, tool box > caja herramienta
tool > herramienta
welder > soldadora
soldering iron > cautin
solder > soldadura
torch > soplete
jack > gato
pressure washer > hidrolavadora
lawn mower, mower > podadora
trimmer > desbrozadora
hose > manguera
garden hose > manguera armada, manguera jardin
sprinkler > aspersor
sprayer > fumigador
gloves > guantes
safety glasses > lentes seguridad
hard hat, helmet > casco
mask > mascarilla
boots > botas
vest > chaleco
screw > tornillo, pija
bolt > tornillo
nut > tuerca
washer > arandela, rondana
nail > clavo
anchor > taquete
rivet > remache
staple > grapa
stapler > engrapadora
hook > gancho
chain > cadena
rope > cuerda, soga
wire > cable, alambre
barbed wire > alambre puas
mesh > malla
tarp > lona
padlock > candado
lock > cerradura, candado
deadbolt > cerrojo
hinge > bisagra
handle > manija, jaladera, mango
knob > perilla
caster > rodaja
wheel > rueda
bracket > mensula
shelf > repisa, estante
pipe > tubo
elbow > codo
coupling > cople
nipple > niple
cap > tapon
valve > valvula
ball valve > valvula esfera
faucet, tap > mezcladora, monomando, llave manguera
shower, shower head > regadera
toilet > sanitario, inodoro, wc
toilet seat > asiento wc
drain > coladera, resumidero
plunger > destapacanos
water heater > calentador
water tank > tinaco
pump > bomba
water pump > bomba periferica, bomba centrifuga, bomba agua
filter > filtro
bulb, light bulb, lightbulb > foco, lampara led bulbo, lampara
lamp, light > lampara, luminario
flashlight > linterna
floodlight > reflector
outlet > contacto
plug > clavija
light switch > apagador, interruptor sencillo
circuit breaker > interruptor termomagnetico
extension cord > extension electrica, extension domestica, extension
power strip > multicontacto
electrical tape > cinta aislar
duct tape > cinta ducto
teflon tape > cinta teflon, cinta sella roscas
tape > cinta
zip tie, cable tie > cincho
battery, batteries > pila, bateria
charger > cargador
fan > ventilador
doorbell > timbre
paint > pintura
spray paint > pintura aerosol
brush, paintbrush, paint brush > brocha, cepillo
roller, paint roller > rodillo
varnish > barniz
glue > pegamento, adhesivo
caulk, sealant > sellador, silicon
caulking gun > pistola calafateadora
gun > pistola
cement > cemento
mortar > mortero
plaster > yeso
sand > arena
gravel > grava
brick > ladrillo, tabique
rebar > varilla
drywall, sheetrock > tablaroca, panel yeso
plywood > triplay
tile > azulejo, loseta
broom > escoba
mop > trapeador
bucket > cubeta
oil > aceite
grease > grasa
scale > bascula
wood > madera
concrete, masonry > concreto
steel > acero
stainless > inoxidable, inox
copper > cobre
brass > laton
galvanized > galvanizado
leather > piel, carnaza
rubber > hule
cordless > inalambrico
flat, flathead > plano
round > redondo
door > puerta
kitchen > cocina, fregadero
bathroom > bano, lavabo
garden > jardin
water > agua
black > negro
white > blanco
red > rojo
blue > azul
green > verde
yellow > amarillo
gray, grey > gris
clear > transparente
`;
