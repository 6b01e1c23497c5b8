"""The phrases that name the amount due, and those that name other amounts."""

from soglia.bill_reading.fields.instalments import SINGLE_PAYMENT_LABELS
from soglia.bill_reading.fields.subtotals import EXTRA_CHARGES

DUE_LABELS = (
    "totale da pagare",
    "importo da pagare",
    "quanto devo pagare",
    "quanto devi pagare",
    "dovrai pagare",
    "totale da versare",
    "importo da versare",
    "netto a pagare",
    "totale da saldare",
    "totale da addebitare",
)
CREDIT_LABELS = (
    "totale a credito",
    "importo a credito",
    "a tuo credito",
    "a suo credito",
    "a vostro credito",
    "da rimborsare",
    "ti rimborseremo",
    "totale rimborso",
    "totale nota di credito",
    "da accreditare",
    "totale da ricevere",
)
SHORT_DUE_LABELS = (
    "da pagare",
    "da versare",
    "da saldare",
    "da corrispondere",
    "devi pagare",
    "devi versare",
    "quanto pagare",
    "quanto e quando pagare",
    "quanto pago",
    "totale dovuto",
    "importo dovuto",
    "somma dovuta",
    "saldo dovuto",
    "addebiteremo",
    "importo addebitato",
)
TOTAL_LABELS = (
    *(
        f"{noun} {determiner}{document}"
        for noun in ("totale", "importo")
        for determiner in ("", "della ", "della tua ", "della presente ", "di questa ")
        for document in ("bolletta", "fattura")
    ),
    "totale documento",
    "totale avviso",
    "totale complessivo",
    "importo totale",
    "importo complessivo",
    "totale generale",
    *SINGLE_PAYMENT_LABELS,
)
PAYMENT_SLIP_LABELS = ("di euro",)
INSTALMENT_LABELS = ("importo rata", "importo della rata", "totale rata")
BARE_LABELS = ("totale", "importo")
LABELS_BY_PRIORITY = (
    DUE_LABELS,
    SHORT_DUE_LABELS,
    CREDIT_LABELS,
    TOTAL_LABELS,
    INSTALMENT_LABELS,
    PAYMENT_SLIP_LABELS,
    BARE_LABELS,
)
SUBTOTAL_LABELS = (TOTAL_LABELS, INSTALMENT_LABELS, BARE_LABELS)
"""These name the amount due only if no further charge follows them."""

DISTRACTORS = (
    *EXTRA_CHARGES,
    "di cui",
    "imponibile",
    "iva esclusa",
    "spesa annua",
    "consumo",
    "ancora da",
    "risulta",
    "insolut",
    "scadut",
    "residuo",
    "rimanente",
    "deposito cauzionale",
    "sconto",
    "capitale sociale",
    "commission",
    "spese di incasso",
)
CREDIT_NOTE_TITLES = ("nota di credito", "nota di accredito")
ZERO_AMOUNT_REASONS = ("credito", "nulla", "niente", "nessun importo", "compensa", "gia pagat")
