/** Plumbing, gas, bathrooms, electrical and lighting. */
export const utilities = `
boiler, calenton, calefon, calentador de agua > calentador paso, calentador deposito, calentador agua, calentador instantaneo, termotanque, calentador
boiler de paso > calentador paso, calentador instantaneo
boiler solar > calentador solar
calefactor, calenton de cuarto > calefactor, calentador ambiente
teflon, cinta teflon > cinta teflon, cinta sella roscas, cinta selladora, cinta ptfe
pegamento pvc, pegamento para tubo, tangit, cola pvc > cemento pvc
pegamento cpvc > cemento cpvc
pasta para soldar, fundente > pasta soldar, pasta fundente
tubo = tuberia
cano > tubo
codo > codo 90, codo
manguera > manguera armada, manguera reforzada, manguera
valvula > valvula esfera, valvula
tuboplus, termofusion > ppr, termofusion
t, te > tee
ye, i griega > yee
cople = acople
copla, manguito, empalme > cople
union universal, nudo union > tuerca union
reductor, bushing > reduccion
conector macho > conector macho, adaptador macho, conector rosca exterior
conector hembra > conector hembra, adaptador hembra, conector rosca interior
adaptador macho > adaptador macho, conector macho, conector rosca exterior
adaptador hembra > adaptador hembra, conector hembra, conector rosca interior
conector cpvc > adaptador cpvc
conector pvc > adaptador pvc
rosca exterior, cuerda exterior > macho
rosca interior, cuerda interior > hembra
tapon capa > tapon capa, tapon hembra, tapon
llave de paso > valvula esfera, valvula paso, valvula compuerta, valvula globo
valvula de paso > valvula esfera, valvula compuerta
llave de esfera, llave de bola, valvula de bola > valvula esfera
llave de compuerta > valvula compuerta
llave angular, valvula angular, llave de control > llave angular, valvula angular, llave control, valvula control
check, valvula antirretorno, valvula de retencion, valvula de no retorno > valvula check
valvula de pie > pichancha
llave de nariz, llave nariz, llave de jardin, llave de chorro, llave de patio, llave de agua > llave nariz, llave manguera, llave jardin
grifo, canilla, griferia > mezcladora, monomando, llave lavabo, llave manguera
llave mezcladora > mezcladora, monomando
llave de lavabo > llave lavabo, mezcladora lavabo, monomando lavabo
llave de fregadero, llave de cocina, llave de tarja > mezcladora fregadero, monomando fregadero, llave fregadero
cocina > fregadero
tarja = fregadero
lavaplatos, lavatrastes, sink > tarja, fregadero
lavabo = lavamanos
ovalin > lavabo
wc = inodoro = sanitario = excusado
taza, taza de bano, retrete, escusado > taza wc, sanitario, inodoro, wc, taza
tapa de bano, tapa de wc, tapa de taza, asiento de bano > asiento wc, asiento sanitario
mingitorio = urinario
sapo, sapito, pera de descarga > sapo, valvula descarga
herraje para wc, herraje de bano, herraje para tanque > herraje wc, juego valvulas wc, valvula llenado
cuello de cera, junta de cera, junta prohel, anillo de cera > cuello cera, junta cera, junta wc
coflex, manguera flexible, alimentador > manguera lavabo, manguera fregadero, manguera wc, conector flexible, manguera flexible
regadera = ducha
cebolla de regadera, cebolleta > regadera
cespol, sifon, trampa de lavabo > cespol
coladera = resumidero
sumidero, rejilla de piso > coladera, resumidero
destapacanos, destapador de bano, sopapa, bomba de bano, chupon de bano > destapacanos, bomba destapacanos
sonda, guia de plomero > destapacanos, guia destapacanos
tinaco, rotoplas, tanque de agua, deposito de agua > tinaco, cisterna
bomba de agua > bomba periferica, bomba centrifuga, bomba agua
presurizador, presurizadora > bomba presurizadora
hidroneumatico > bomba hidroneumatica, hidroneumatico
electronivel, flotador electrico > interruptor flotador, flotador electrico, electronivel
empaque = junta
oring, o ring > empaque, anillo
tanque de gas > cilindro gas, tanque gas
pigtail, cola de cochino > pigtail, conector pigtail
portapapel, papelera de bano > portarrollo, portarollo
portarrollo = portarollo
foco > foco led, lampara led bulbo luz, lampara led luz, foco, lampara incandescente, lampara espiral, lampara
bombilla, bombillo > foco, lampara led luz, lampara led bulbo, lampara
foco ahorrador > lampara espiral, lampara fluorescente, lampara ahorradora, lampara led
luminario = luminaria
lampara > lampara, luminario, luminaria
lampara de techo, plafon > plafon, luminario plafon, luminario techo, luminario sobreponer
lampara de pared > arbotante
lampara de mano, lampara de pilas, lampara sorda > linterna
lampara de cabeza, lampara de minero > linterna minero, linterna cabeza
lampara de calle, suburbana > luminario suburbano, luminario alumbrado
spot, empotrado, dicroico > luminario spot, luminario empotrar, lampara mr16
proyector led > reflector led
luz blanca, luz fria > luz dia, luz fria, luz blanca
luz amarilla > luz calida
balastra = balastro
socket, soquet, soquete, soket, portafoco, porta foco, base para foco > portalampara, socket
apagador > apagador sencillo, interruptor sencillo, apagador, interruptor 3 vias, placa interruptor, interruptor
switch, suich > apagador, interruptor sencillo, interruptor
apagador sencillo > interruptor sencillo, placa interruptor
apagador de escalera, interruptor de escalera, apagador de 3 vias > interruptor escalera, interruptor 3 vias, apagador 3 vias
apagador doble > interruptor duplex, interruptor doble, placa 2 interruptores
dimmer = atenuador
enchufe, tomacorriente, toma de corriente, receptaculo > contacto, clavija
contacto doble > contacto duplex, placa 2 contactos
polarizado > aterrizado
tapa de apagador, tapa de contacto > placa
ladron, regleta, barra de contactos, multitoma, zapatilla > multicontacto
regulador de picos, cortapicos > supresor picos, multicontacto supresor
alargador, extension de luz > extension electrica, extension domestica, extension
extension electrica > extension domestica, extension uso rudo, extension reforzada
pastilla > pastilla, interruptor termomagnetico, interruptor 1 polo, interruptor polos
breaker, brake, breque, termomagnetico, disyuntor, pastilla termica, pastilla termomagnetica > interruptor termomagnetico
caja de pastillas, caja de breakers, tablero electrico > centro carga
switch de cuchillas, caja de fusibles > interruptor seguridad, interruptor cuchillas
base de medidor, base para medidor de luz > base watthorimetro, base medidor, base socket
varilla de tierra, varilla copperweld > varilla tierra, varilla cobrizada
cable de luz, cable electrico, alambre electrico, cable de cobre > cable thw, cable thhw, cable awg, alambre thw
thw = thhw
cable > cable thw, cable thhw, cable
cable pot, cable duplex, cordon duplex > cable duplex, cordon duplex, cable pot
cable de red, cable de internet, cable ethernet > cable utp, cable red
cable de tele, cable de antena > cable coaxial
poliducto, poliflex, manguera naranja, manguera corrugada, manguera electrica > poliducto, tubo corrugado, manguera corrugada, tubo flexible, manguera flexible cable
chalupa > chalupa, caja chalupa
caja de registro, caja cuadrada, caja electrica > caja cuadrada, caja registro, chalupa
cinta de aislar, cinta aislante, cinta negra, cinta electrica, teip, tape > cinta aislar, cinta aislante
cincho, corbata de plastico, cintillo, sujetacables, precinto > cincho
termofit, thermofit, termoencogible > tubo termocontractil, termocontractil
zapata = terminal
guia de electricista, guia jalacable, pasacables > guia cable, guia jalacable
tester, voltimetro, polimetro > multimetro, probador
amperimetro, pinza amperimetrica > multimetro gancho, amperimetro
buscapolos, busca polos, probador de corriente > probador, desarmador probador, detector voltaje
pila = bateria
doble a > aa
triple a > aaa
fotocelda = fotocontrol
timer = temporizador
abanico > ventilador
cooler, aire lavado > enfriador evaporativo, enfriador
minisplit, clima > minisplit, aire acondicionado
`;
